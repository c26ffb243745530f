import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { runAdminWrite } from '../../src/audit/adminWrite';
import { createMemberClient } from '../support/accounts';
import { listAuditEvents } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';

const SUBJECT = { type: 'policy', id: null, name: 'Office' };
const REQUEST = { action: 'policy.create', requestId: 'request-1' };

async function createRandomOutcome() {
  return { result: { id: randomUUID() }, subject: SUBJECT };
}

function runWrite(
  { server, account },
  applyWrite = createRandomOutcome,
  request = REQUEST,
) {
  const actor = { orgId: account.org_id, userId: account.user_id };
  return runAdminWrite(server.context, actor, request, applyWrite);
}

function listPolicyEvents(adminClient) {
  return listAuditEvents(adminClient, { kind: 'policy' });
}

it('applies concurrent repeats of a request once, and gives each the same result', async () => {
  const { adminClient } = await createTestServer();
  const applyWrite = vi.fn(createRandomOutcome);

  const results = await Promise.all(
    Array.from({ length: 3 }, () => runWrite(adminClient, applyWrite)),
  );

  expect(applyWrite).toHaveBeenCalledOnce();
  expect(results).toEqual(Array(3).fill(results[0]));
});

it("does not treat another admin's request_id as a repeat", async () => {
  const { adminClient } = await createTestServer();
  const otherClient = await createMemberClient(adminClient, { role: 'admin' });
  const firstResult = await runWrite(adminClient);

  expect(await runWrite(otherClient)).not.toEqual(firstResult);
});

it('records only the successful retry of a failed request', async () => {
  const { adminClient } = await createTestServer();
  await expect(
    runWrite(adminClient, () => Promise.reject(new Error('Refused'))),
  ).rejects.toThrow();

  await runWrite(adminClient);

  expect(await listPolicyEvents(adminClient)).toMatchObject([
    { subject: SUBJECT },
  ]);
});

it('lists no event for a save without a change', async () => {
  const { adminClient } = await createTestServer();

  await adminClient.patch(`/members/${adminClient.account.user_id}`, {
    role: 'admin',
  });

  expect(await listAuditEvents(adminClient, { kind: 'member' })).toEqual([]);
});

it('does not apply the repeat of a save that changed nothing', async () => {
  const { adminClient } = await createTestServer();
  const path = `/members/${adminClient.account.user_id}`;
  const unchangedUpdate = {
    display_name: 'Test Admin',
    request_id: 'request-1',
  };
  await adminClient.patch(path, unchangedUpdate);
  await adminClient.patch(path, { display_name: 'Ada' });

  const response = await adminClient.patch(path, unchangedUpdate);

  expect(response.data.display_name).toBe('Ada');
});

it('runs an afterCommit task once the write is visible', async () => {
  const { adminClient } = await createTestServer();
  const runTask = vi.fn(() => listPolicyEvents(adminClient));

  await runWrite(adminClient, write => {
    write.afterCommit(runTask);
    return createRandomOutcome();
  });

  expect(runTask).toHaveResolvedWith([
    expect.objectContaining({ subject: SUBJECT }),
  ]);
});

it('succeeds and logs the error when an afterCommit task fails', async () => {
  const { adminClient, logLines } = await createTestServer();

  const result = await runWrite(adminClient, write => {
    write.afterCommit(() => Promise.reject(new Error('Connection lost')));
    return createRandomOutcome();
  });

  expect(result).toHaveProperty('id');
  expect(logLines.join('')).toContain('Connection lost');
});
