import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listAssets } from '../assets/assetRequests';
import { listAlerts } from '../support/consoleQueries';
import { editPolicy } from '../support/policies';
import { getData, TestClient } from '../support/TestClient';
import {
  createUpgradedServer,
  RELEASED_CLIENTS,
  RELEASED_RESPONSES,
  repeatCheckin,
  runScheduledJobs,
} from './upgradedServer';

const { tablets } = RELEASED_CLIENTS;
const ACTIVE_TABLETS = [
  tablets.compliant,
  tablets.partly_set_up,
  tablets.passcode_removed,
  tablets.handed_over,
  tablets.overdue,
];

// This tablet gains a reason, for a location request that it has not answered.
const UNANSWERED_PATH = `/devices/${tablets.handed_over.device_id}`;
const UNCHANGED_RESPONSES = [...RELEASED_RESPONSES].filter(
  ([path]) =>
    ![UNANSWERED_PATH, `${UNANSWERED_PATH}/compliance-history`].includes(path),
);

function getReleasedDevice(tablet) {
  return RELEASED_RESPONSES.get(`/devices/${tablet.device_id}`);
}

function getItemStates({ action_items }) {
  return Object.fromEntries(action_items.map(item => [item.id, item.state]));
}

function listReasonStarts({ compliance_details }) {
  return compliance_details
    .map(reason => `${reason.code} since ${reason.started_at}`)
    .sort();
}

async function getCheckinStatus(server, tokens) {
  const client = new TestClient(server, tokens);
  return (await client.post('/checkin', tablets.compliant.checkin)).status;
}

describe('stored records', () => {
  it('returns every record as release 1.0 returned it', async () => {
    const { adminClient } = await createUpgradedServer();

    for (const [path, releasedBody] of UNCHANGED_RESPONSES) {
      const body = await getData(adminClient.get(path));

      expect.soft(body, path).toMatchObject(releasedBody);
    }
  });

  it('changes only the compliance of a tablet that has not answered its location request', async () => {
    const { adminClient } = await createUpgradedServer();

    expect(await getData(adminClient.get(UNANSWERED_PATH))).toMatchObject({
      ...getReleasedDevice(tablets.handed_over),
      compliance: 'pending',
      compliance_details: [{ code: 'action_pending' }],
      compliance_reasons: ['Location is not turned on yet'],
    });
  });

  it('gives each asset tag an asset in the register', async () => {
    const { adminClient } = await createUpgradedServer();

    const assets = await listAssets(adminClient);

    expect(assets.filter(asset => asset.asset_tag)).toMatchObject([
      { asset_tag: 'Étage 5', device: { id: tablets.handed_over.device_id } },
      { asset_tag: 'TAB-0001', device: { id: tablets.compliant.device_id } },
      {
        asset_tag: 'tab-0002',
        device: { id: tablets.partly_set_up.device_id },
      },
      { asset_tag: 'TAB-0006', device: { id: tablets.retired.device_id } },
    ]);
  });

  it('finds a retired device by its asset tag', async () => {
    const { adminClient } = await createUpgradedServer();

    const page = await getData(
      adminClient.get('/devices', { status: 'retired', search: 'TAB-0006' }),
    );

    expect(page.items).toMatchObject([{ id: tablets.retired.device_id }]);
  });

  it('serves payload files that match their hashes', async () => {
    const server = await createUpgradedServer();

    for (const tablet of [tablets.compliant, tablets.partly_set_up]) {
      const client = new TestClient(server, tablet.tokens);
      for (const { payload } of getReleasedDevice(tablet).action_items) {
        const file = await client.get(`/payloads/${payload.id}/file`);

        expect(hash('sha256', file.bytes), payload.name).toBe(payload.sha256);
      }
    }
  });

  it.each([
    ['wifi', 'warehouse-passphrase'],
    ['vpn', 'vpn-shared-secret'],
  ])('puts the stored secret in an edited %s profile', async (type, secret) => {
    const server = await createUpgradedServer();
    const [{ id }] = getReleasedDevice(tablets.compliant).policies;
    const policy = await getData(server.adminClient.get(`/policies/${id}`));

    await editPolicy(server.adminClient, policy, { name: 'Renamed' });

    const view = await repeatCheckin(server, tablets.compliant);
    const item = view.action_items.find(({ payload }) => payload.type === type);
    const client = new TestClient(server, tablets.compliant.tokens);
    await client.refreshTokens();
    const file = await client.get(`/payloads/${item.payload.id}/file`);
    expect(item.state).toBe('pending');
    expect(file.bytes.toString()).toContain(secret);
  });

  it('enrolls a tablet with a stored code and its policy', async () => {
    const { adminClient } = await createUpgradedServer();

    const { device } = await getData(
      adminClient.post('/enroll', {
        code: RELEASED_CLIENTS.active_code,
        serial: 'IPAD-9',
        inventory: tablets.compliant.checkin.inventory,
      }),
    );

    expect(device.compliance_reasons).toEqual([
      expect.stringContaining("Wi-Fi profile 'Depot'"),
    ]);
  });
});

describe('sessions', () => {
  it('accepts the refresh token of every enrolled tablet', async () => {
    const server = await createUpgradedServer();
    await runScheduledJobs(server);

    for (const tablet of ACTIVE_TABLETS) {
      const view = await repeatCheckin(server, tablet);

      expect(view.device.id).toBe(tablet.device_id);
    }
  });

  it('accepts the access tokens of both sessions of one enrollment', async () => {
    const server = await createUpgradedServer();

    const statuses = [
      await getCheckinStatus(server, RELEASED_CLIENTS.earlier_session_tokens),
      await getCheckinStatus(server, tablets.compliant.tokens),
    ];

    expect(statuses).toEqual([200, 200]);
  });

  it('still refuses tokens that were closed or revoked', async () => {
    const server = await createUpgradedServer();

    const statuses = [
      await getCheckinStatus(server, RELEASED_CLIENTS.previous_user_tokens),
      await getCheckinStatus(server, tablets.retired.tokens),
      await getCheckinStatus(server, tablets.user_deactivated.tokens),
    ];

    expect(statuses).toEqual([410, 410, 401]);
  });

  it('accepts a stored password', async () => {
    const server = await createUpgradedServer();

    const response = await new TestClient(server).post(
      '/auth/login',
      RELEASED_CLIENTS.admin.credentials,
    );

    expect(response.status).toBe(200);
  });
});

describe('after the scheduled jobs and a check-in', () => {
  it('has queued no item again', async () => {
    const server = await createUpgradedServer();
    await runScheduledJobs(server);

    for (const tablet of ACTIVE_TABLETS) {
      const view = await repeatCheckin(server, tablet);

      expect(getItemStates(view)).toEqual(
        getItemStates(getReleasedDevice(tablet)),
      );
    }
  });

  it('keeps the start of every reason whose cause lasts', async () => {
    const server = await createUpgradedServer();
    await runScheduledJobs(server);
    await repeatCheckin(server, tablets.partly_set_up);
    await repeatCheckin(server, tablets.passcode_removed);

    for (const tablet of [
      tablets.partly_set_up,
      tablets.passcode_removed,
      tablets.overdue,
    ]) {
      const device = await getData(
        server.adminClient.get(`/devices/${tablet.device_id}`),
      );

      expect(listReasonStarts(device)).toEqual(
        listReasonStarts(getReleasedDevice(tablet)),
      );
    }
  });

  it('has repeated no alert', async () => {
    const server = await createUpgradedServer();
    await runScheduledJobs(server);
    for (const tablet of ACTIVE_TABLETS) {
      await repeatCheckin(server, tablet);
    }

    const alerts = await listAlerts(server.adminClient);

    expect(alerts.map(alert => alert.id)).toEqual(
      RELEASED_RESPONSES.get('/alerts').items.map(alert => alert.id),
    );
  });

  it('has delivered the messages and commands that were waiting', async () => {
    const server = await createUpgradedServer();
    await runScheduledJobs(server);

    const view = await repeatCheckin(server, tablets.overdue);

    expect(view).toMatchObject({
      messages: [{ title: 'Fire drill' }, { title: 'Welcome' }],
      commands: [
        { type: 'message' },
        { type: 'message' },
        { type: 'inventory' },
      ],
    });
  });

  it('has delivered a queued retirement', async () => {
    const server = await createUpgradedServer();
    await runScheduledJobs(server);

    const view = await repeatCheckin(server, tablets.retire_queued);

    expect(view.commands).toMatchObject([{ type: 'retire' }]);
  });
});
