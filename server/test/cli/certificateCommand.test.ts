import { expect, it } from 'vitest';
import { createTestServer } from '../support/createTestServer';
import { createFailureResult, runCli } from './runCli';

function runAddCertificate({ environment, adminClient }, fileName, password) {
  return runCli(
    [
      'add-certificate',
      `server/test/certificates/fixtures/${fileName}`,
      `--organisation=${adminClient.account.organisation.name}`,
      '--name=Company certificate',
    ],
    environment,
    password,
  );
}

it.each([
  ['ca.crt', '', 'ca_certificate'],
  ['rsa-aes.p12', 'secret\r\n', 'pkcs12'],
])(
  'adds %s with %j on standard input',
  async (fileName, password, expectedType) => {
    const server = await createTestServer();

    await runAddCertificate(server, fileName, password);

    const response = await server.adminClient.get('/certificates');
    expect(response.data.items).toMatchObject([
      { name: 'Company certificate', type: expectedType },
    ]);
  },
);

it('exits with one line when the password is wrong', async () => {
  const server = await createTestServer();

  const result = await runAddCertificate(server, 'rsa-aes.p12', 'wrong');

  expect(result).toEqual(createFailureResult('Wrong password for this file'));
});
