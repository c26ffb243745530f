import type { CheckinRequest } from '@tabard/contract';
import { isStandaloneEntry, type OutboxEntry } from './outbox';

type BatchFields = Pick<
  CheckinRequest,
  'acked_command_ids' | 'failed_commands' | 'locations'
>;

/** Returns up to `maxSize` entries that precede the first standalone entry, which preserves order. */
export function selectBatch(
  entries: OutboxEntry[],
  maxSize: number,
): OutboxEntry[] {
  const candidates = entries.slice(0, maxSize);
  const standaloneIndex = candidates.findIndex(isStandaloneEntry);
  return standaloneIndex === -1
    ? candidates
    : candidates.slice(0, standaloneIndex);
}

export function buildBatchFields(batch: OutboxEntry[]): BatchFields {
  const fields: BatchFields = {
    acked_command_ids: [],
    failed_commands: [],
    locations: [],
  };
  for (const entry of batch) {
    if (entry.type === 'location') {
      fields.locations.push(entry.sample);
    } else if (entry.type === 'command_result') {
      const { commandId, failureReason } = entry;
      if (failureReason === null) {
        fields.acked_command_ids.push(commandId);
      } else {
        fields.failed_commands.push({ id: commandId, reason: failureReason });
      }
    }
  }
  return fields;
}
