import type { AgentCommand } from '@tabard/contract';
import { focusManager } from '@tanstack/react-query';
import { isPermanentFailure } from '../api/ApiError';
import { sendCheckin } from '../api/checkin';
import { buildBatchFields, selectBatch } from './checkinBatch';
import { executeCommand } from './executeCommand';
import { isStandaloneEntry, type OutboxEntry } from './outbox';
import { sendStandaloneEntry } from './sendStandaloneEntry';
import type { SyncContext } from './SyncContext';

const MAX_BATCH_SIZE = 200;

async function runCheckin(
  context: SyncContext,
  batch: OutboxEntry[],
): Promise<AgentCommand[]> {
  const { api, cache, outbox, readings, locationReporter } = context;
  try {
    const response = await sendCheckin(api, {
      inventory: await readings.readInventory(),
      usage: await readings.readUsage(),
      location_permission: locationReporter.getPermission(),
      sync_version: cache.getSyncVersion(),
      ...buildBatchFields(batch),
    });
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

/** Sends the outbox in order and ends with a check-in. It stops early in the background. */
export async function synchronizeDevice(context: SyncContext): Promise<void> {
  const { cache, outbox, readings, signal } = context;
  const executedCommandIds = new Set<string>();
  let isSynchronized = false;

  while (!isSynchronized && !signal.aborted && focusManager.isFocused()) {
    const entries = outbox.getState();
    if (entries[0] && isStandaloneEntry(entries[0])) {
      await sendStandaloneEntry(context, entries[0]);
      continue;
    }
    const reportedPeriod = cache.view.getState()?.usage.period_start;
    const commands = await runCheckin(
      context,
      selectBatch(entries, MAX_BATCH_SIZE),
    );
    for (const command of commands) {
      if (!executedCommandIds.has(command.id)) {
        executedCommandIds.add(command.id);
        await executeCommand(context, command);
      }
    }
    await context.onCheckedIn();
    // Usage can be measured only for a period that the server has already issued.
    const hasUnreportedUsage =
      readings.usageAccess.getState() === 'granted' &&
      cache.view.getState()?.usage.period_start !== reportedPeriod;
    isSynchronized = outbox.getState().length === 0 && !hasUnreportedUsage;
  }
}
