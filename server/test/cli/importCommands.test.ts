import { readdir, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { beforeEach, expect, it } from 'vitest';
import { listAssets } from '../assets/assetRequests';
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

it('lets only its owner read the password file', async () => {
  await writeInputFile(`email,name\n${generateCredentials().email},Ada`);

  await runImportCommand('import-members', '--password-file=passwords.csv');

  const { mode } = await stat(join(userDirectory, 'passwords.csv'));
  expect(mode & 0o777).toBe(0o600);
});

it('writes no cell in the password file that a spreadsheet would evaluate', async () => {
  const { email } = generateCredentials();
  await writeInputFile(`email,name\n${email},=1+1`);

  await runImportCommand('import-members', '--password-file=passwords.csv');

  const bytes = await readFile(join(userDirectory, 'passwords.csv'));
  expect(parse(bytes, { bom: true, columns: true })).toEqual([
    {
      email,
      display_name: "'=1+1",
      password: expect.stringMatching(/^[a-z][a-z-]+$/),
    },
  ]);
});

it('adds no member when the password file already exists', async () => {
  const { email } = generateCredentials();
  await writeInputFile(`email,name\n${email},Ada`);

  const { stderr } = await runImportCommand(
    'import-members',
    '--password-file=input.csv',
  );

  const { data } = await server.adminClient.get('/members', { search: email });
  expect(stderr).toContain('file already exists');
  expect(data.items).toEqual([]);
});

it('names the option that settles an ambiguous date', async () => {
  await writeInputFile('asset_tag,purchase_date\nTAB-1,04/03/2026');

  const result = await runImportCommand('import-assets', '--dry-run');

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toContain('Add --date-order day_first');
});

it('imports assets in the chosen date order', async () => {
  await writeInputFile('asset_tag,purchase_date\nTAB-1,04/03/2026');

  await runImportCommand('import-assets', '--date-order=day_first');

  expect(await listAssets(server.adminClient)).toMatchObject([
    { purchase_date: '2026-03-04' },
  ]);
});

it('lists the rows that it was told to skip', async () => {
  await writeInputFile('asset_tag\nTAB-1\nTAB-1');

  const result = await runImportCommand('import-assets', '--skip-refused');

  expect(result).toEqual({
    exitCode: 0,
    stdout: expect.stringContaining('1 new, 0 changed, 0 unchanged, 1 skipped'),
    stderr: expect.stringContaining('Line 3:'),
  });
});

it('records an import in Activity, without an actor', async () => {
  await writeInputFile('asset_tag\nTAB-1');

  await runImportCommand('import-assets');

  const { data } = await server.adminClient.get('/audit-events');
  expect(data.items[0]).toMatchObject({
    action: 'asset.import',
    actor: null,
    subject: { name: '1 asset' },
  });
});

it('refuses a file above the size limit', async () => {
  await writeInputFile('');
  await truncate(join(userDirectory, 'input.csv'), 100_000_001);

  const result = await runImportCommand('import-assets');

  expect(result).toEqual(
    createFailureResult('input.csv is larger than 100 MB'),
  );
});

it('prints each change of a dry run', async () => {
  const { email } = generateCredentials();
  await writeInputFile(`email,name,depot\n${email},Ada,Leeds`);

  const { stdout } = await runImportCommand('import-members', '--dry-run');

  expect(stdout.trim().split('\n')).toEqual([
    'Columns used: email, name',
    'Columns ignored: depot',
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
    stdout:
      'Columns used: serial, home_mb, roaming_mb\nDevices: 1 changed, 0 unchanged.\n',
    stderr: 'Checking rows: 1 of 1\n',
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
