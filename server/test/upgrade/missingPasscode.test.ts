import { expect, it } from 'vitest';
import { getDeviceDetail } from '../support/consoleQueries';
import { createUpgradedServer, RELEASED_CLIENTS } from './upgradedServer';

const DEVICE_ID = RELEASED_CLIENTS.tablets.passcode_removed.device_id;
const FAILED_AT = '2030-03-06T09:00:40.000Z';
const LATER_TIME = '2030-03-07T09:00:00.000Z';

// Each of these changes the fixture's tablet without a passcode as release 1.0 would have.

const RESTART_ITEM_SQL = `
  UPDATE action_items SET state = 'downloaded', failure_reason = NULL, updated_at = '${LATER_TIME}'
  WHERE device_id = '${DEVICE_ID}';
  UPDATE compliance_reasons SET resolved_at = '${LATER_TIME}' WHERE device_id = '${DEVICE_ID}' AND resolved_at IS NULL;
  INSERT INTO compliance_reasons (device_id, code, action_item_id, message, remediation, started_at)
  SELECT device_id, 'action_pending', id, 'Not installed yet', 'Install it.', updated_at
  FROM action_items WHERE device_id = '${DEVICE_ID}';
  UPDATE devices SET compliance = 'pending' WHERE id = '${DEVICE_ID}';
`;

const RECORD_ENROLLMENT_SQL = `
  INSERT INTO device_events (device_id, type, subject, created_at)
  VALUES ('${DEVICE_ID}', 'enrolled', 'Employee', '${LATER_TIME}');
`;

const FAIL_SECOND_ITEM_SQL = `
  WITH policy AS (
    INSERT INTO policies (org_id, name, passcode_required, min_passcode_len, period_start_day, updated_at)
    SELECT id, 'Second', true, 6, 1, '${FAILED_AT}' FROM organisations RETURNING id, org_id
  ), assignment AS (
    INSERT INTO policy_assignments (device_id, policy_id, assigned_at, rollout_state)
    SELECT '${DEVICE_ID}', id, '${FAILED_AT}', 'failed' FROM policy
  ), payload AS (
    INSERT INTO payloads (org_id, kind, type, platform, policy_id, policy_version, name, subject, file_name, sha256)
    SELECT org_id, 'profile', 'passcode', 'android', id, 1, 'Second profile', 'Second', 'second.json', repeat('0', 64)
    FROM policy RETURNING id
  ), item AS (
    INSERT INTO action_items (device_id, payload_id, state, failure_reason, updated_at)
    SELECT '${DEVICE_ID}', id, 'failed', 'passcode_missing', '${LATER_TIME}' FROM payload RETURNING id
  )
  INSERT INTO compliance_reasons (device_id, code, action_item_id, message, remediation, started_at)
  SELECT '${DEVICE_ID}', 'payload_failed', id, 'Second profile failed: No passcode is set', 'Set one.', '${LATER_TIME}'
  FROM item;
`;

async function getUpgradedDevice(setupSql) {
  const { adminClient } = await createUpgradedServer(setupSql);
  return getDeviceDetail(adminClient, DEVICE_ID);
}

it('reports a missing passcode whose item was started again before the upgrade', async () => {
  const device = await getUpgradedDevice(RESTART_ITEM_SQL);

  expect(device.compliance_reasons).toContainEqual(
    expect.stringContaining('No passcode is set'),
  );
});

it("ignores an earlier enrollment's passcode confirmation", async () => {
  const device = await getUpgradedDevice(
    RESTART_ITEM_SQL + RECORD_ENROLLMENT_SQL,
  );

  expect(device.compliance).toBe('pending');
});

it('keeps only the earliest of two reasons for one missing passcode', async () => {
  const device = await getUpgradedDevice(FAIL_SECOND_ITEM_SQL);

  expect(device.compliance_details).toMatchObject([
    { code: 'payload_failed', started_at: FAILED_AT },
  ]);
});
