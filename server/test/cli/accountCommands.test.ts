import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSignedInClient, generateCredentials } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { createFailureResult, runCli } from './runCli';

function runCreateOrganisation(environment, name, { email, password }) {
  return runCli(
    [
      'create-organisation',
      `--name=${name}`,
      `--admin-email=${email}`,
      '--admin-name=Ada',
      '--time-zone=Europe/Berlin',
    ],
    environment,
    `${password}\n`,
  );
}

function runResetPassword(environment, { email, password }) {
  return runCli(['reset-password', `--email=${email}`], environment, password);
}

describe('create-organisation', () => {
  it('prints its help without configuration', async () => {
    const result = await runCli(['create-organisation', '--help'], {});

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('--time-zone'),
    });
  });

  it('creates an admin who signs in with the piped password', async () => {
    const server = await createTestServer();
    const credentials = generateCredentials();

    await runCreateOrganisation(
      server.environment,
      'Süd Logistik',
      credentials,
    );

    const { account } = await createSignedInClient(server, credentials);
    expect(account).toMatchObject({
      role: 'admin',
      organisation: { name: 'Süd Logistik', time_zone: 'Europe/Berlin' },
    });
  });

  it('refuses a name that is taken', async () => {
    const { environment, adminClient } = await createTestServer();
    const { name } = adminClient.account.organisation;

    const result = await runCreateOrganisation(
      environment,
      name,
      generateCredentials(),
    );

    expect(result).toEqual(
      createFailureResult(`An organisation named "${name}" already exists`),
    );
  });

  it('names an option whose value is invalid', async () => {
    const result = await runCli(
      ['create-organisation', '--admin-email=ada'],
      {},
    );

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(
      /^.*--admin-email.*Enter an e-mail address\n$/,
    );
  });
});

describe('reset-password', () => {
  it('replaces the password and its sessions', async () => {
    const { environment, adminClient } = await createTestServer();
    const credentials = {
      email: adminClient.account.email.toUpperCase(),
      password: ` ${randomUUID()} `,
    };

    await runResetPassword(environment, credentials);

    expect((await adminClient.get('/me')).status).toBe(401);
    expect((await adminClient.post('/auth/login', credentials)).status).toBe(
      200,
    );
  });

  it('refuses a short password', async () => {
    const { environment, adminClient } = await createTestServer();

    const result = await runResetPassword(environment, {
      email: adminClient.account.email,
      password: 'short',
    });

    expect(result).toEqual(
      createFailureResult(
        'The password is not valid. Use at least 10 characters',
      ),
    );
  });

  it('refuses an unknown e-mail address', async () => {
    const { environment } = await createTestServer();
    const credentials = generateCredentials();

    const result = await runResetPassword(environment, credentials);

    expect(result).toEqual(
      createFailureResult(
        `No member has the e-mail address ${credentials.email}`,
      ),
    );
  });
});
