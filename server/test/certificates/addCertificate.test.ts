import { X509Certificate, generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';
import { parse } from 'plist';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/createTestServer';
import { editPolicy } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';
import { readFixture } from './readFixture';

function postCertificate(adminClient, content, password) {
  return adminClient.post('/certificates', {
    name: 'Depot',
    content_base64: Buffer.from(content).toString('base64'),
    password,
  });
}

const CA_PEM = readFixture('ca.crt').toString();
const CA = new X509Certificate(CA_PEM);
const LEAF = new X509Certificate(readFixture('ec.crt'));
const PKCS12 = readFixture('rsa-aes.p12');
const PRIVATE_KEY_PEM = generateKeyPairSync('ed25519').privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

it.each([
  ['PEM', CA_PEM],
  ['DER', CA.raw],
  ['PEM with CRLF', CA_PEM.replaceAll('\n', '\r\n')],
  ['PEM with a byte order mark', `\uFEFF${CA_PEM}`],
  [
    'PEM after openssl text',
    `Certificate:\n    Data:\n        Version: 3 (0x2)\n${CA_PEM}`,
  ],
  ['PEM pasted as one line', CA_PEM.replaceAll('\n', ' ')],
])('reads a CA certificate from %s', async (_format, content) => {
  const { adminClient } = await createTestServer();

  const response = await postCertificate(adminClient, content);

  expect(response.status).toBe(201);
  expect(response.data).toMatchObject({
    name: 'Depot',
    type: 'ca_certificate',
    subject: 'O=Süd Logistik, CN=Root CA',
    fingerprint: CA.fingerprint256,
    expires_at: new Date(CA.validTo).toISOString(),
  });
});

it.each([
  ['rsa.crt', 'CN=RSA tablet'],
  ['ec.crt', 'CN=EC tablet'],
  ['no-subject.crt', ''],
])('reads %s as a leaf certificate', async (fileName, subject) => {
  const { adminClient } = await createTestServer();

  const response = await postCertificate(adminClient, readFixture(fileName));

  expect(response.data).toMatchObject({
    type: 'leaf_certificate',
    subject,
    issuer: 'O=Süd Logistik, CN=Root CA',
  });
});

it.each([
  ['rsa-aes.p12', 'secret', 'rsa.crt'],
  ['rsa-legacy.p12', 'secret', 'rsa.crt'],
  ['ec-chain.p12', 'secret', 'ec.crt'],
  ['empty-password-aes.p12', '', 'ec.crt'],
  ['empty-password-legacy.p12', undefined, 'ec.crt'],
  ['unicode-password-aes.p12', 'Schlüssel€', 'ec.crt'],
  ['unicode-password-legacy.p12', 'Schlüssel€', 'ec.crt'],
])(
  'reads the identity in %s',
  async (fileName, password, certificateFileName) => {
    const { adminClient } = await createTestServer();
    const { fingerprint256 } = new X509Certificate(
      readFixture(certificateFileName),
    );

    const response = await postCertificate(
      adminClient,
      readFixture(fileName),
      password,
    );

    expect(response.data).toMatchObject({
      type: 'pkcs12',
      fingerprint: fingerprint256,
    });
  },
);

it.each([
  ['incorrect', 'Wrong password for this file'],
  [undefined, "Enter this file's password"],
])('refuses a PKCS#12 file with the password %s', async (password, message) => {
  const { adminClient } = await createTestServer();

  const response = await postCertificate(adminClient, PKCS12, password);

  expect(response.status).toBe(422);
  expect(response.data.field_errors).toEqual({ password: message });
});

it.each([
  [
    'a certificate with its private key',
    CA_PEM + PRIVATE_KEY_PEM,
    'holds a private key',
  ],
  ['a chain', LEAF.toString() + CA_PEM, 'holds 2 certificates'],
  [
    'a signing request',
    CA_PEM.replaceAll('CERTIFICATE', 'CERTIFICATE REQUEST'),
    'holds no certificate',
  ],
  ['a PEM without its last line', CA_PEM.slice(0, -30), 'END CERTIFICATE'],
  [
    'a PKCS#12 file without a key',
    readFixture('no-key.p12'),
    'must hold one private key',
  ],
  ['a truncated PKCS#12 file', PKCS12.subarray(0, 500), 'not a readable'],
  ['a truncated DER file', CA.raw.subarray(0, 500), 'not a readable'],
  ['other text', 'Quarterly report', 'not a readable'],
])(
  'names the cause when it refuses %s',
  async (_description, content, cause) => {
    const { adminClient } = await createTestServer();

    const response = await postCertificate(adminClient, content, 'secret');

    expect(response.data.field_errors).toEqual({
      content_base64: expect.stringContaining(cause),
    });
  },
);

describe.each([
  {
    fileName: 'ca-certificate-depot.crt',
    upload: CA_PEM,
    expectedBytes: CA.raw,
    contentType: 'application/x-x509-ca-cert',
    appleType: 'com.apple.security.root',
  },
  {
    fileName: 'leaf-certificate-depot.crt',
    upload: LEAF.toString(),
    expectedBytes: LEAF.raw,
    contentType: 'application/pkix-cert',
    appleType: 'com.apple.security.pkcs1',
  },
  {
    fileName: 'pkcs12-depot.p12',
    upload: PKCS12,
    expectedBytes: PKCS12,
    contentType: 'application/x-pkcs12',
    appleType: 'com.apple.security.pkcs12',
  },
])(
  'the delivery of $fileName',
  ({ fileName, upload, expectedBytes, contentType, appleType }) => {
    async function downloadCertificate(platform) {
      const { adminClient, policy, device } = await createPolicyScenario(
        { wifi: null },
        { platform },
      );
      const { id } = await getData(
        postCertificate(adminClient, upload, 'secret'),
      );
      await editPolicy(adminClient, policy, { cert_ids: [id] });
      const [{ payload }] = (await device.checkIn()).action_items;
      return device.client.get(`/payloads/${payload.id}/file`);
    }

    it('gives Android the file itself', async () => {
      const { headers, bytes } = await downloadCertificate('android');

      expect(bytes).toEqual(expectedBytes);
      expect(headers['content-type']).toBe(contentType);
      expect(headers['content-disposition']).toContain(fileName);
    });

    it('gives iPadOS a profile that holds the file and no password', async () => {
      const { data } = await downloadCertificate('ios');

      const [payload] = parse(data).PayloadContent;
      expect(payload.PayloadType).toBe(appleType);
      expect(Buffer.from(payload.PayloadContent)).toEqual(expectedBytes);
      expect(payload).not.toHaveProperty('Password');
    });
  },
);

it('refuses a PKCS#12 file whose key derivation would block the server for hours', async () => {
  const { adminClient } = await createTestServer();
  const pfx = forge.asn1.fromDer(PKCS12.toString('binary'));
  const macIterationCount = pfx.value[2].value[2];
  macIterationCount.value = forge.asn1.integerToDer(2 ** 31 - 1).getBytes();
  const content = Buffer.from(forge.asn1.toDer(pfx).getBytes(), 'binary');

  const response = await postCertificate(adminClient, content, 'password');

  expect(response.data.field_errors).toHaveProperty('content_base64');
});
