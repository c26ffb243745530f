import type { PayloadType } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../support/durations';
import { createTabletWithItem, openItem } from '../support/installSteps';
import { pressButton } from '../support/interactions';
import { silenceWarnings } from '../support/silenceWarnings';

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

describe('ca_certificate', () => {
  const type = 'ca_certificate';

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

    await pressButton('Open settings');

    expect(services.payloadInstaller.securitySettingsOpenCount).toBe(1);
  });

  it('cannot be confirmed while Android does not trust it', async () => {
    const { item } = await openCertificate(type, 'root.crt');

    await pressButton('I installed it');

    expect(item.state).toBe('awaiting_confirmation');
    expect(
      screen.getByText(/does not have this certificate/),
    ).toBeOnTheScreen();
  });

  it('is confirmed by the system once Android trusts it', async () => {
    const { item, services } = await openCertificate(type, 'root.crt');
    services.payloadInstaller.trustedCaHashes.push(item.payload.sha256);

    await pressButton('I installed it');

    expect(item).toMatchObject({ state: 'installed', confirmed_by: 'system' });
  });
});

describe('leaf_certificate', () => {
  silenceWarnings();

  it('fails, because Android refuses one without its key', async () => {
    const { item, services } = await openCertificate(
      'leaf_certificate',
      'server.crt',
    );

    expect(item.state).toBe('failed');
    expect(services.payloadInstaller.savedCertificateNames).toEqual([]);
  });
});

describe('pkcs12', () => {
  it('stays on disk after the file viewer opens it', async () => {
    const { services } = await openCertificate('pkcs12', 'identity.p12');

    const { openedPaths, files } = services.fileDownloader;
    expect(openedPaths).toEqual(['/downloads/identity.p12']);
    expect([...files.keys()]).toEqual(openedPaths);
  });

  it('stays on disk for the installer after "Install again"', async () => {
    const { services } = await openCertificate('pkcs12', 'identity.p12');
    await pressButton('I installed it');

    await pressButton('Install again');

    expect(services.fileDownloader.files.size).toBe(1);
  });

  it('is deleted on "Back" after a retry whose token refresh failed', async () => {
    const { server, services } = await openCertificate(
      'pkcs12',
      'identity.p12',
    );
    jest.setSystemTime(Date.now() + DAY_MS);
    server.setFault('POST /auth/refresh', 'timeout');
    await pressButton('Try again');

    await pressButton('Back');

    expect(services.fileDownloader.files.size).toBe(0);
  });

  it.each(['I installed it', 'Back'])('is deleted on "%s"', async label => {
    const { services } = await openCertificate('pkcs12', 'identity.p12');

    await pressButton(label);

    expect(services.fileDownloader.files.size).toBe(0);
  });
});
