import assert from 'node:assert';
import type { AgentCommand, CheckinResponse } from '@tabard/contract';
import { deliverCommands } from '../commands/commandQueue';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { loadDeviceViews } from '../deviceState/deviceView';
import { reconcileDevices } from '../deviceState/reconcileDevices';
import { saveLocations } from '../locations/locations';
import {
  loadInboxes,
  markMessagesDelivered,
  type InboxRequest,
} from '../messages/inbox';
import {
  isLocked,
  lockCheckins,
  type Checkin,
  type LockedCheckin,
  type Refusal,
} from './lockCheckins';
import {
  hasUnfinishedCommand,
  isFactChanged,
  saveReports,
} from './saveReports';

export type CheckinResult = CheckinResponse | Refusal;

interface SavedCheckin extends LockedCheckin {
  commands: AgentCommand[];
  needsReconciliation: boolean;
}

async function deliverWork(
  transaction: DatabaseTransaction,
  checkins: LockedCheckin[],
  now: Date,
): Promise<SavedCheckin[]> {
  const commandsByDeviceId = await deliverCommands(
    transaction,
    checkins.filter(hasUnfinishedCommand).map(({ device }) => device.id),
    now,
  );
  const savedCheckins = checkins.map(checkin => {
    const commands = commandsByDeviceId.get(checkin.device.id) ?? [];
    const needsReconciliation =
      checkin.device.is_stale ||
      isFactChanged(checkin) ||
      commands[0]?.type === 'retire';
    return { commands, needsReconciliation, ...checkin };
  });
  await markMessagesDelivered(
    transaction,
    savedCheckins
      .filter(({ commands }) =>
        commands.some(command => command.type === 'message'),
      )
      .map(checkin => checkin.enrollmentId),
    now,
  );
  return savedCheckins;
}

function isViewNeeded({
  device,
  report,
  commands,
  needsReconciliation,
}: SavedCheckin): boolean {
  return (
    needsReconciliation ||
    commands.length > 0 ||
    report.sync_version !== device.sync_version
  );
}

function getInboxRequest({
  enrollmentId,
  report,
}: LockedCheckin): InboxRequest {
  return { enrollment_id: enrollmentId, cursor: report.inbox_cursor };
}

/** Returns the responses by device id. */
async function loadFullResponses(
  transaction: DatabaseTransaction,
  checkins: SavedCheckin[],
  serverTime: string,
): Promise<Map<string, CheckinResponse>> {
  const responses = new Map<string, CheckinResponse>();
  if (checkins.length === 0) {
    return responses;
  }
  const views = await loadDeviceViews(
    transaction,
    checkins.map(({ device }) => device.id),
  );
  const getInbox = await loadInboxes(
    transaction,
    checkins.map(getInboxRequest),
  );
  for (const checkin of checkins) {
    const view = views.get(checkin.device.id);
    assert(view, `No view for locked device ${checkin.device.id}`);
    responses.set(checkin.device.id, {
      server_time: serverTime,
      is_unchanged: false,
      commands: checkin.commands,
      ...view,
      ...getInbox(getInboxRequest(checkin)),
    });
  }
  return responses;
}

function buildUnchangedResponse(
  { device, report }: LockedCheckin,
  serverTime: string,
): CheckinResponse {
  return {
    server_time: serverTime,
    is_unchanged: true,
    sync_version: device.sync_version,
    inbox_cursor: report.inbox_cursor ?? undefined,
  };
}

/** Handles check-ins in one transaction, and returns their results in the same order. */
export function handleCheckins(
  context: ServerContext,
  checkins: readonly Checkin[],
): Promise<CheckinResult[]> {
  return context.agentDb.transaction().execute(async transaction => {
    const now = context.clock.now();
    const serverTime = now.toISOString();
    const lockResults = await lockCheckins(context, transaction, checkins, now);
    const lockedCheckins = lockResults.filter(isLocked);

    await saveReports(transaction, lockedCheckins, now);
    const savedCheckins = await deliverWork(transaction, lockedCheckins, now);
    await reconcileDevices(
      transaction,
      savedCheckins
        .filter(checkin => checkin.needsReconciliation)
        .map(({ device }) => device.id),
      now,
    );
    // Follows reconciliation, because a policy that enabled location may have been removed.
    await saveLocations(
      transaction,
      lockedCheckins.flatMap(({ enrollmentId, report }) =>
        report.locations.map(sample => ({
          enrollment_id: enrollmentId,
          ...sample,
        })),
      ),
      now,
    );

    const fullResponses = await loadFullResponses(
      transaction,
      savedCheckins.filter(isViewNeeded),
      serverTime,
    );
    return lockResults.map(result =>
      isLocked(result)
        ? (fullResponses.get(result.device.id) ??
          buildUnchangedResponse(result, serverTime))
        : result,
    );
  });
}
