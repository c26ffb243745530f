import type { PayloadType } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { createTabletWithItem, openItem } from '../support/installSteps';
import { pressButton } from '../support/interactions';

jest.useFakeTimers();

async function openCertificate(type: PayloadType, fileName: string) {
  return openItem(
    await createTabletWithItem({
      platform: 'android',
      kind: 'certificate',
      type,
      file_name: fileName,
    }),
  );
}

describe.each(['ca_certificate', 'leaf_certificate'] as const)('%s', type => {
  it('is saved to Downloads under the name that the steps give', async () => {
    const { services } = await openCertificate(type, 'root.crt');

    expect(services.payloadInstaller.savedCertificateNames).toEqual([
      'root.crt',
    ]);
    expect(screen.getByText('Pick root.crt from Downloads.')).toBeOnTheScreen();
  });

  it("is deleted from the app's directory", async () => {
    const { services } = await openCertificate(type, 'root.crt');

    expect(services.fileDownloader.files.size).toBe(0);
  });

  it('links to the security settings', async () => {
    const { services } = await openCertificate(type, 'root.crt');

    await pressButton('Open security settings');

    expect(services.payloadInstaller.openedSettings).toEqual(['security']);
  });
});

describe('pkcs12', () => {
  it('stays on disk after the file viewer opens it', async () => {
    const { services } = await openCertificate('pkcs12', 'identity.p12');

    const { openedPaths, files } = services.fileDownloader;
    expect(openedPaths).toEqual(['/downloads/identity.p12']);
    expect([...files.keys()]).toEqual(openedPaths);
  });

  it.each(['I installed it', 'Back'])('is deleted on "%s"', async label => {
    const { services } = await openCertificate('pkcs12', 'identity.p12');

    await pressButton(label);

    expect(services.fileDownloader.files.size).toBe(0);
  });
});
