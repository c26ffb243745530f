import type { Locator, Page } from '@playwright/test';
import type {
  HandOff,
  TabletSettings,
} from '../../preview/tablet/TabletControls';

/** One browser tab that runs the app, with the controls of its simulated tablet. */
export class Tablet {
  private constructor(readonly page: Page) {}

  static async open(
    page: Page,
    settings: Partial<TabletSettings>,
  ): Promise<Tablet> {
    await page.addInitScript(initialSettings => {
      window.initialTabletSettings = initialSettings;
    }, settings);
    await page.goto('/?panel=hidden');
    return new Tablet(page);
  }

  updateSettings(changes: Partial<TabletSettings>): Promise<void> {
    return this.page.evaluate(
      value => window.tabletControls.updateSettings(value),
      changes,
    );
  }

  /** Waits for the camera, then shows it a QR code that holds `text`. */
  async scanCode(text: string): Promise<void> {
    const cameraInput = this.page.getByLabel('Simulated camera');
    await cameraInput.fill(text);
    await cameraInput.press('Enter');
  }

  /** Presses `button`, which opens the file picker, and chooses a file. */
  async chooseFile(
    button: Locator,
    name: string,
    content: string | Uint8Array,
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** Oldest first, since the app last started. */
  listHandOffs(): Promise<HandOff[]> {
    return this.page.evaluate(() => window.tabletControls.listHandOffs());
  }
}
