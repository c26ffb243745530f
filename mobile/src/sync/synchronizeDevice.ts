import type { AgentCommand } from '@tabard/contract';
import { focusManager } from '@tanstack/react-query';
import { updateActionState } from '../api/actions';
import { isPermanentFailure } from '../api/ApiError';
import { sendCheckin } from '../api/checkin';
import type { ApiClient } from '../api/client';
import { sendReadReceipt } from '../api/messages';
import type { Services } from '../services/Services';
import type { ViewSources } from './agentView';
import {
  buildBatchFields,
  isStandaloneEntry,
  selectBatch,
  type OutboxEntry,
  type StandaloneEntry,
} from './outbox';

// Far above the variation that request latency causes.
const CLOCK_CHANGE_THRESHOLD_MS = 10 * 60_000;

export interface SyncOptions {
  api: ApiClient;
  services: Services;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  showError(error: unknown, onRetry?: () => void): void;
  onRetired(): Promise<void>;
}

interface SyncContext extends SyncOptions, ViewSources {
  onCheckedIn(): Promise<void>;
}

/** Rejects, leaving `entry` in the outbox, unless the server accepts it or refuses it permanently. */
async function sendStandaloneEntry(
  { api, cache, outbox, readings, showError }: SyncContext,
  entry: StandaloneEntry,
): Promise<void> {
  const inventory = readings.inventory.getState();
  try {
    if (entry.type === 'action_state') {
      await updateActionState(api, entry.itemId, entry.update);
    } else {
      await sendReadReceipt(api, entry.messageId);
    }
    // The cache is updated before `entry` is removed, or the view would briefly revert.
    await cache.saveSentEntry(entry, inventory);
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    if (entry.type === 'action_state') {
      showError(error);
    } else {
      // A message that the server has lost stays in the inbox, and was read all the same.
      await cache.saveSentEntry(entry, inventory);
    }
  }
  await outbox.removeEntries([entry]);
}

async function runCheckin(
  context: SyncContext,
  batch: OutboxEntry[],
): Promise<AgentCommand[]> {
  const { api, cache, outbox, readings, locationReporter } = context;
  const { syncVersion, inboxCursor } = cache.getRevision();
  const request = {
    inventory: await readings.readInventory(),
    usage: await readings.readUsage(),
    location_permission: locationReporter.getPermission(),
    sync_version: syncVersion,
    inbox_cursor: inboxCursor,
    ...buildBatchFields(batch),
  };
  try {
    const response = await sendCheckin(api, request);
    await cache.saveResponse(response);
    await outbox.removeEntries(batch);
    return response.is_unchanged ? [] : response.commands;
  } catch (error) {
    if (!isPermanentFailure(error) || batch.length === 0) {
      throw error;
    }
    const firstHalf = batch.slice(0, Math.floor(batch.length / 2));
    const commands = await runCheckin(context, firstHalf);
    // An entry is dropped only when a check-in was refused with it and accepted without it.
    if (batch.length === 1) {
      await outbox.removeEntries(batch);
    }
    return commands;
  }
}

/**
 * A command's work is done by check-ins: a message arrives with its command, and the
 * check-in that carries the result uploads a fresh inventory.
 */
async function findFailureReason(
  { inventoryCollector, buildConfig }: Services,
  { type }: AgentCommand,
): Promise<string | null> {
  switch (type) {
    case 'checkin':
    case 'message':
      return null;
    case 'inventory':
      return inventoryCollector.collectInventory().then(
        () => null,
        () => 'The tablet could not read its inventory',
      );
    default:
      return `Tabard ${buildConfig.appVersion} does not know this command. Update Tabard on the tablet`;
  }
}

async function executeCommand(
  { services, outbox, onRetired }: SyncContext,
  command: AgentCommand,
): Promise<void> {
  if (command.type === 'retire') {
    await onRetired();
    return;
  }
  const hasQueuedResult = outbox
    .getState()
    .entries.some(
      entry =>
        entry.type === 'command_result' && entry.commandId === command.id,
    );
  if (!hasQueuedResult) {
    await outbox.addEntry({
      type: 'command_result',
      commandId: command.id,
      failureReason: await findFailureReason(services, command),
    });
  }
}

/** Sends the outbox in order and ends with a check-in. It stops early in the background. */
export async function synchronizeDevice(context: SyncContext): Promise<void> {
  const { cache, outbox, readings, locationReporter, signal } = context;
  const executedCommandIds = new Set<string>();
  let isSynchronized = false;

  while (!isSynchronized && !signal.aborted && focusManager.isFocused()) {
    const { entries } = outbox.getState();
    if (entries[0] && isStandaloneEntry(entries[0])) {
      await sendStandaloneEntry(context, entries[0]);
      continue;
    }
    const reportedPeriod = cache.view.getState()?.usage.period_start;
    const previousOffsetMs = cache.getClockOffsetMs();
    const reportedPermission = locationReporter.getPermission();
    const commands = await runCheckin(context, selectBatch(entries));
    for (const command of commands) {
      if (!executedCommandIds.has(command.id)) {
        executedCommandIds.add(command.id);
        await executeCommand(context, command);
      }
    }
    await context.onCheckedIn();
    // The response can start another usage period, show that usage was measured by a clock
    // that has been changed, or end location reporting.
    const isPeriodChanged =
      cache.view.getState()?.usage.period_start !== reportedPeriod;
    const isClockChanged =
      Math.abs(cache.getClockOffsetMs() - previousOffsetMs) >
      CLOCK_CHANGE_THRESHOLD_MS;
    const hasUnreportedUsage =
      readings.usageAccess.getState() === 'granted' &&
      (isPeriodChanged || isClockChanged);
    isSynchronized =
      outbox.getState().entries.length === 0 &&
      !hasUnreportedUsage &&
      locationReporter.getPermission() === reportedPermission;
  }
}
