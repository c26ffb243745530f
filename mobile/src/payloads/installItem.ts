import type {
  ActionItem,
  ActionStateUpdate,
  AssignedPolicy,
} from '@tabard/contract';
import type { ApiClient } from '../api/client';
import { logError } from '../utils/logError';
import { downloadPayload } from './downloadPayload';
import {
  handOffPayload,
  type HandOffContext,
  type HandOffResult,
} from './handOffPayload';
import { verifyInstallation } from './verification';

export type InstallResult = HandOffResult | 'hash_mismatch' | 'deferred';

export interface InstallContext extends HandOffContext {
  api: ApiClient;
  policies: AssignedPolicy[];
  /** Stops after the hash check, with the result `deferred`. */
  isHandOffDeferred: boolean;
  setActionState(itemId: string, update: ActionStateUpdate): Promise<void>;
}

/** The other results leave the system unchanged. */
const STATE_UPDATES: Partial<Record<InstallResult, ActionStateUpdate[]>> = {
  hash_mismatch: [{ state: 'failed', failure_reason: 'hash_mismatch' }],
  failed: [{ state: 'failed', failure_reason: 'install_failed' }],
  unconfirmed: [{ state: 'awaiting_confirmation' }],
  // The only transition to `installed` is from `awaiting_confirmation`.
  installed: [
    { state: 'awaiting_confirmation' },
    { state: 'installed', confirmed_by: 'system' },
  ],
};

/**
 * Downloads, verifies and hands off the payload. A failed download rejects and changes no state.
 * An installed item stays installed until the new attempt has an outcome.
 */
export async function installItem(
  context: InstallContext,
  item: ActionItem,
): Promise<InstallResult> {
  const result = await deliverPayload(context, item);
  const updates = STATE_UPDATES[result] ?? [];
  if (item.state === 'installed' && updates.length > 0) {
    await context.setActionState(item.id, { state: 'downloaded' });
  }
  for (const update of updates) {
    await context.setActionState(item.id, update);
  }
  return result;
}

async function deliverPayload(
  context: InstallContext,
  { id, state, payload }: ActionItem,
): Promise<InstallResult> {
  const { api, policies, services } = context;
  const { fileDownloader, payloadInstaller } = services;
  const content = await downloadPayload({ api, fileDownloader }, payload);
  if (content === null) {
    return 'hash_mismatch';
  }
  if (context.signal.aborted) {
    if (content.type === 'certificate_file') {
      await fileDownloader.deleteFile(content.path);
    }
    return 'cancelled';
  }
  if (state !== 'installed') {
    await context.setActionState(id, { state: 'downloaded' });
  }
  if (context.isHandOffDeferred) {
    return 'deferred';
  }
  try {
    const result = await handOffPayload(context, payload, content);
    const verification = await verifyInstallation(
      payloadInstaller,
      payload,
      policies,
    );
    return verification === 'installed' ? 'installed' : result;
  } catch (error) {
    logError(error);
    return 'failed';
  }
}
