import { sql } from 'kysely';
import { expect, it } from 'vitest';
import {
  deliverCommands,
  finishCommands,
} from '../../src/commands/commandQueue';
import { sendCommand } from '../support/commands';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';

const COPY_COUNT = 10_000;

/** The rows of `commands` that this connection has read and not yet reported to the statistics. */
async function countRowsRead(transaction) {
  const { rows } = await sql`
    SELECT seq_tup_read + idx_tup_fetch AS row_count FROM pg_stat_xact_user_tables WHERE relname = 'commands'
  `.execute(transaction);
  return rows[0].row_count;
}

function insertCopies({ db }, commandId, state) {
  return sql`
    INSERT INTO commands (device_id, enrollment_id, type, state, issued_by, audit_event_id, created_at, done_at)
    SELECT device_id, enrollment_id, type, ${state}, issued_by, audit_event_id, created_at,
      CASE WHEN ${state === 'done'} THEN created_at END
    FROM commands, generate_series(1, ${COPY_COUNT}) WHERE id = ${commandId}
  `.execute(db);
}

/** Delivers and completes the command, and returns the number of rows that this read. */
function measureDelivery({ agentDb, clock }, device, id) {
  return agentDb.transaction().execute(async transaction => {
    const earlierCount = await countRowsRead(transaction);
    await deliverCommands(transaction, [device.id], clock.now());
    await finishCommands(
      transaction,
      [{ id, device_id: device.id, state: 'done', failure_reason: null }],
      clock.now(),
    );
    return (await countRowsRead(transaction)) - earlierCount;
  });
}

it("delivers and completes a command without reading the device's finished ones", async () => {
  const { adminClient, device, context } = await createServerWithDevice();
  const { id } = await sendCommand(adminClient, device, 'checkin');
  // The statements are planned here, while the table is small.
  await device.checkIn({ acked_command_ids: [id] });
  await insertCopies(context, id, 'done');

  const rowCount = await measureDelivery(context, device, id);

  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(10);
});

it("reads no other device's open commands when the statistics predate them", async () => {
  const { adminClient, device, context } = await createServerWithDevice();
  const otherDevice = await createEnrolledDevice(adminClient);
  const otherCommand = await sendCommand(adminClient, otherDevice, 'checkin');
  await insertCopies(context, otherCommand.id, 'done');
  await sql`ANALYZE commands`.execute(context.db);
  await insertCopies(context, otherCommand.id, 'queued');
  const { id } = await sendCommand(adminClient, device, 'checkin');

  const rowCount = await measureDelivery(context, device, id);

  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(10);
});
