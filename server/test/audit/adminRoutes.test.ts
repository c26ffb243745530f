import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ADMIN_WRITE_ROUTES } from '../access/accessTable';
import { listAuditEvents } from '../support/consoleQueries';
import { createServerWithRecords } from '../support/routeScenario';
import { buildValidRequest, sendRequest } from '../support/validRequests';

describe.each(ADMIN_WRITE_ROUTES)('%s', route => {
  async function prepareWrite() {
    const { adminClient, records } = await createServerWithRecords();
    const { id, body } = await buildValidRequest(route, records, adminClient);
    const request = { id, body: { ...body, request_id: randomUUID() } };
    const [lastEvent] = await listAuditEvents(adminClient);
    return {
      adminClient,
      sendWrite: () => sendRequest(adminClient, route, request),
      listNewEvents: async () =>
        (await listAuditEvents(adminClient)).filter(
          event => event.id > lastEvent.id,
        ),
    };
  }

  it('records one event with its admin', async () => {
    const { adminClient, sendWrite, listNewEvents } = await prepareWrite();

    await sendWrite();

    expect(await listNewEvents()).toMatchObject([
      { actor: { user_id: adminClient.account.user_id } },
    ]);
  });

  it('answers a repeat as before, without another write', async () => {
    const { sendWrite, listNewEvents } = await prepareWrite();
    const { status, data } = await sendWrite();

    const response = await sendWrite();

    expect(response).toMatchObject({ status, data });
    expect(await listNewEvents()).toHaveLength(1);
  });
});
