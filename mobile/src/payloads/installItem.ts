import type { ActionItem, ActionStateUpdate } from '@tabard/contract';
import type { AgentActions } from '../sync/agent';
import { logError } from '../utils/logError';
import { downloadPayload, type DownloadContext } from './downloadPayload';
import {
  handOffPayload,
  type HandOffContext,
  type HandOffResult,
} from './handOffPayload';

export type InstallResult = HandOffResult | 'hash_mismatch';

type InstallContext = DownloadContext &
  HandOffContext &
  Pick<AgentActions, 'setActionState'>;

const STATE_UPDATES: Record<InstallResult, ActionStateUpdate[]> = {
  hash_mismatch: [{ state: 'failed', failure_reason: 'hash_mismatch' }],
  failed: [{ state: 'failed', failure_reason: 'install_failed' }],
  unconfirmed: [{ state: 'awaiting_confirmation' }],
  // The only transition to `installed` is from `awaiting_confirmation`.
  installed: [
    { state: 'awaiting_confirmation' },
    { state: 'installed', confirmed_by: 'system' },
  ],
  cancelled: [],
  needs_vpn_login: [],
};

/** Downloads, verifies and hands off the payload. A failed download rejects and changes no state. */
export async function installItem(
  context: InstallContext,
  item: ActionItem,
): Promise<InstallResult> {
  const result = await deliverPayload(context, item);
  for (const update of STATE_UPDATES[result]) {
    await context.setActionState(item.id, update);
  }
  return result;
}

async function deliverPayload(
  context: InstallContext,
  { id, payload }: ActionItem,
): Promise<InstallResult> {
  const content = await downloadPayload(context, payload);
  if (content === null) {
    return 'hash_mismatch';
  }
  if (context.signal.aborted) {
    if (content.type === 'certificate_file') {
      await context.fileDownloader.deleteFile(content.path);
    }
    return 'cancelled';
  }
  await context.setActionState(id, { state: 'downloaded' });
  try {
    return await handOffPayload(context, payload, content);
  } catch (error) {
    logError(error);
    return 'failed';
  }
}
