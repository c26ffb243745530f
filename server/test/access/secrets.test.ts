import { expect, it } from 'vitest';
import { dumpDatabase } from '../support/dumpDatabase';
import { VPN, WIFI } from '../support/policies';
import { createServerWithRecords } from '../support/routeScenario';
import { sendValidRequest } from '../support/validRequests';
import { getAuthorizedClient, ROUTES } from './accessTable';

const POLICY_SECRETS = [WIFI.password, VPN.shared_secret];

/** Inside a longer value, the base64 form of `bytes` depends on their offset modulo 3. */
function listEncodings(bytes) {
  const base64Forms = [0, 1, 2].map(offset =>
    bytes.subarray(offset).toString('base64').slice(0, -4),
  );
  return [bytes.toString('hex'), ...base64Forms];
}

function findSecrets(text, secrets) {
  return secrets.filter(secret =>
    [secret, ...listEncodings(Buffer.from(secret))].some(form =>
      text.includes(form),
    ),
  );
}

/** Calls every route, and sends the secrets in requests that are refused too. */
async function createServerAndCallRoutes() {
  const server = await createServerWithRecords();
  const { records, adminClient, anonymousClient } = server;
  const { pathname, search, searchParams } = records.downloadUrl;
  const secrets = [
    ...POLICY_SECRETS,
    ...[adminClient, records.device.client].flatMap(
      ({ credentials, tokens }) => [
        credentials.password,
        tokens.access_token,
        tokens.refresh_token,
      ],
    ),
    searchParams.get('signature'),
    server.environment.ENCRYPTION_KEY,
  ];

  const { password } = adminClient.credentials;
  await anonymousClient.post('/auth/login', {
    email: `${password}@example.com`,
    password,
  });
  await anonymousClient.get(`${pathname}/unknown${search}`);
  await anonymousClient.get(`${pathname}%zz${search}`);
  await adminClient.post('/policies', { name: '', wifi: WIFI, vpn: VPN });
  const responseTexts = {};
  for (const route of ROUTES) {
    const client = getAuthorizedClient(route, records);
    const { bytes } = await sendValidRequest(client, route, records);
    responseTexts[route] = bytes.toString();
  }
  return { ...server, secrets, responseTexts };
}

it('keeps every secret out of a database dump', async () => {
  const { environment, secrets } = await createServerAndCallRoutes();

  const dump = await dumpDatabase(environment.DATABASE_URL);

  expect(dump).toContain(VPN.server);
  expect(findSecrets(dump, secrets)).toEqual([]);
});

it('keeps every secret out of the log', async () => {
  const { logLines, secrets } = await createServerAndCallRoutes();

  const log = logLines.join('');

  expect(log).toContain('/downloads/:id');
  expect(findSecrets(log, secrets)).toEqual([]);
});

it('keeps the failing row of a database error out of the log', async () => {
  const { context, logLines, adminClient } = await createServerWithRecords();
  const { user_id: userId } = adminClient.account;
  await context.pool.query(
    `ALTER TABLE members ADD CHECK (user_id <> '${userId}') NOT VALID`,
  );

  await adminClient.patch(`/members/${userId}`, { display_name: 'Ada' });

  expect(logLines.join('')).toContain('violates check constraint');
  expect(logLines.join('')).not.toContain('argon2id');
});

it('returns Wi-Fi and VPN secrets only inside payload files', async () => {
  const { responseTexts } = await createServerAndCallRoutes();

  const routesWithSecrets = ROUTES.filter(
    route => findSecrets(responseTexts[route], POLICY_SECRETS).length > 0,
  );

  expect(routesWithSecrets).toEqual([
    'GET /downloads/:id',
    'GET /payloads/:id/file',
  ]);
});
