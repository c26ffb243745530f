import { sql } from 'kysely';
import { expect, it } from 'vitest';
import {
  deliverCommands,
  finishCommands,
} from '../../src/commands/commandQueue';
import { sendCommand } from '../support/commands';
import { createServerWithDevice } from '../support/devices';

const FINISHED_COMMAND_COUNT = 10_000;

/** The rows of `commands` that this connection has read and not yet reported to the statistics. */
async function countRowsRead(transaction) {
  const { rows } = await sql`
    SELECT seq_tup_read + idx_tup_fetch AS row_count FROM pg_stat_xact_user_tables WHERE relname = 'commands'
  `.execute(transaction);
  return rows[0].row_count;
}

it("delivers and completes a command without reading the device's finished ones", async () => {
  const { adminClient, device, context, clock } =
    await createServerWithDevice();
  const { id } = await sendCommand(adminClient, device, 'checkin');
  // The statements are planned here, while the table is small.
  await device.checkIn({ acked_command_ids: [id] });
  await sql`
    INSERT INTO commands (device_id, enrollment_id, type, state, issued_by, created_at, done_at)
    SELECT device_id, enrollment_id, type, 'done', issued_by, created_at, created_at
    FROM commands, generate_series(1, ${FINISHED_COMMAND_COUNT}) WHERE id = ${id}
  `.execute(context.db);

  const rowCount = await context.agentDb
    .transaction()
    .execute(async transaction => {
      const earlierCount = await countRowsRead(transaction);
      await deliverCommands(transaction, [device.id], clock.now());
      await finishCommands(
        transaction,
        [{ id, device_id: device.id, state: 'done', failure_reason: null }],
        clock.now(),
      );
      return (await countRowsRead(transaction)) - earlierCount;
    });

  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(10);
});
