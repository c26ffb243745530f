import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { generateCredentials } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createFailureResult, runCli } from './runCli';

let server;
let userDirectory;

beforeEach(async () => {
  server = await createTestServer();
  userDirectory = await createTemporaryDirectory();
});

function writeInputFile(text) {
  return writeFile(join(userDirectory, 'input.csv'), text);
}

function runImportCommand(commandName, ...options) {
  const { name } = server.adminClient.account.organisation;
  return runCli(
    [commandName, 'input.csv', `--organisation=${name}`, ...options],
    { ...server.environment, INIT_CWD: userDirectory },
  );
}

it('writes the passwords of imported members next to the input file', async () => {
  await writeInputFile(`email,name\n${generateCredentials().email},Ada`);

  const { stdout } = await runImportCommand('import-members');

  const fileNames = await readdir(userDirectory);
  const passwordFileName = fileNames.find(name => name !== 'input.csv');
  expect(passwordFileName).toMatch(/^input-passwords-\w+\.csv$/);
  expect(stdout).toContain(join(userDirectory, passwordFileName));
});

it('prints each change of a dry run', async () => {
  const { email } = generateCredentials();
  await writeInputFile(`email,name\n${email},Ada`);

  const { stdout } = await runImportCommand('import-members', '--dry-run');

  expect(stdout.trim().split('\n')).toEqual([
    `Add ${email}: Ada, employee`,
    'Members: 1 new, 0 changed, 0 unchanged. Dry run: nothing was written.',
  ]);
});

it('prints progress on standard error and the result on standard output', async () => {
  const device = await createEnrolledDevice(server.adminClient);
  await writeInputFile(`serial,home_mb,roaming_mb\n${device.serial},850,0`);

  const result = await runImportCommand('import-usage');

  expect(result).toEqual({
    exitCode: 0,
    stdout: 'Devices: 1 changed, 0 unchanged.\n',
    stderr: 'Checking rows\nSaving rows: 1\n',
  });
});

it('exits with one line when the file is missing', async () => {
  const result = await runImportCommand('import-usage');

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toMatch(/^Cannot read input.csv: .*no such file.*\n$/);
});

it('exits with one line when the organisation is unknown', async () => {
  const result = await runImportCommand(
    'import-members',
    '--organisation=Acme',
  );

  expect(result).toEqual(
    createFailureResult('No organisation is named "Acme"'),
  );
});
