import type { AndroidProfile, Payload } from '@tabard/contract';
import type { FileDownloader } from '../services/FileDownloader';
import type {
  DialogResult,
  PayloadInstaller,
} from '../services/PayloadInstaller';
import { logError } from '../utils/logError';
import type { PayloadContent } from './downloadPayload';
import type { VpnLogin } from './vpnLogin';

/** `unconfirmed`: the system reports no result, so the user finishes the steps and confirms. */
export type HandOffResult = DialogResult | 'unconfirmed' | 'needs_vpn_login';

export interface HandOffContext {
  fileDownloader: FileDownloader;
  payloadInstaller: PayloadInstaller;
  /** Aborted when the item is confirmed or cancelled, or its steps are closed. */
  signal: AbortSignal;
  vpnLogin: VpnLogin | null;
}

export async function handOffPayload(
  context: HandOffContext,
  payload: Payload,
  content: PayloadContent,
): Promise<HandOffResult> {
  const { payloadInstaller } = context;
  switch (content.type) {
    case 'apple_profile':
      await payloadInstaller.openProfileUrl(content.url);
      return 'unconfirmed';
    case 'certificate_file':
      await (payload.type === 'pkcs12'
        ? openIdentityFile(context, content.path)
        : saveCertificateFile(context, content.path, payload.file_name));
      return 'unconfirmed';
    case 'wifi': {
      const { ssid, security, password } = content;
      return payloadInstaller.addWifiNetwork({ ssid, security, password });
    }
    case 'vpn':
      return handOffVpn(context, content);
    // The user needs the values first, so the steps show them and link to Settings.
    case 'passcode':
    case 'mail':
      return 'unconfirmed';
  }
}

async function openIdentityFile(
  { fileDownloader, signal }: HandOffContext,
  path: string,
): Promise<void> {
  // openFile resolves before the installer has read the file.
  signal.addEventListener('abort', () =>
    fileDownloader.deleteFile(path).catch(logError),
  );
  await fileDownloader.openFile(path);
}

async function saveCertificateFile(
  { fileDownloader, payloadInstaller }: HandOffContext,
  path: string,
  fileName: string,
): Promise<void> {
  try {
    await payloadInstaller.saveCertificateToDownloads(path, fileName);
  } finally {
    await fileDownloader.deleteFile(path);
  }
}

async function handOffVpn(
  { payloadInstaller, vpnLogin }: HandOffContext,
  profile: Extract<AndroidProfile, { type: 'vpn' }>,
): Promise<HandOffResult> {
  // Android has no API for IPSec with IKEv1, so the steps show its settings.
  if (profile.vpn_type === 'IPSec') {
    return 'unconfirmed';
  }
  const credentials =
    profile.shared_secret === null
      ? vpnLogin
      : { sharedSecret: profile.shared_secret };
  if (credentials === null) {
    return 'needs_vpn_login';
  }
  return payloadInstaller.provisionVpn({
    server: profile.server,
    localIdentifier: profile.local_identifier,
    credentials,
  });
}
