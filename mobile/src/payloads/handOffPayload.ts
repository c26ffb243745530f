import type { Payload } from '@tabard/contract';
import { logError } from '../utils/logError';
import {
  installVpn,
  installWifi,
  type NetworkContext,
  type NetworkResult,
} from './androidNetworks';
import type { PayloadContent } from './downloadPayload';

export type HandOffResult = NetworkResult | 'needs_update';

export interface HandOffContext extends NetworkContext {
  /** Aborted when the item is confirmed or cancelled, or its steps are closed. */
  signal: AbortSignal;
}

/** Rejects when the system refuses the payload. */
export async function handOffPayload(
  context: HandOffContext,
  payload: Payload,
  content: PayloadContent,
): Promise<HandOffResult> {
  switch (content.type) {
    case 'apple_profile':
      await context.services.payloadInstaller.openProfileUrl(content.url);
      return 'unconfirmed';
    case 'certificate_file':
      await (payload.type === 'pkcs12'
        ? openIdentityFile(context, content.path)
        : saveCaFile(context, content.path, payload));
      return 'unconfirmed';
    case 'wifi':
      return installWifi(context, content);
    case 'vpn':
      return installVpn(context, content);
    // The user needs the values first, so the steps show them and link to Settings.
    case 'passcode':
    case 'mail':
      return 'unconfirmed';
    case 'unknown':
      return 'needs_update';
  }
}

async function openIdentityFile(
  { services: { fileDownloader }, signal }: HandOffContext,
  path: string,
): Promise<void> {
  // openFile resolves before the installer has read the file.
  signal.addEventListener('abort', () =>
    fileDownloader.deleteFile(path).catch(logError),
  );
  await fileDownloader.openFile(path);
}

async function saveCaFile(
  { services: { fileDownloader, payloadInstaller } }: HandOffContext,
  path: string,
  { type, file_name: fileName }: Payload,
): Promise<void> {
  try {
    if (type !== 'ca_certificate') {
      throw new Error(`Android cannot install a ${type} without its key`);
    }
    await payloadInstaller.saveCertificateToDownloads(path, fileName);
  } finally {
    await fileDownloader.deleteFile(path);
  }
}
