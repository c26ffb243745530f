import { X509Certificate, generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { postCertificate, readFixture } from '../support/certificates';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';

const CA_PEM = readFixture('ca.crt').toString();
const CA = new X509Certificate(CA_PEM);
const INTERMEDIATE = new X509Certificate(readFixture('intermediate.crt'));
const PKCS12 = readFixture('rsa-aes.p12');
const PRIVATE_KEY_PEM = generateKeyPairSync('ed25519').privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

it.each([
  ['PEM', CA_PEM],
  ['DER', CA.raw],
  ['PEM with trust settings', readFixture('ca-trusted.pem')],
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
  ['a PEM chain', readFixture('intermediate.crt') + CA_PEM],
  [
    'a PEM chain that repeats its root',
    CA_PEM + readFixture('intermediate.crt') + CA_PEM,
  ],
  ['DER PKCS#7', readFixture('chain-der.p7b')],
  ['PEM PKCS#7', readFixture('chain-pem.p7b')],
  [
    'PKCS#7 labelled as a certificate',
    readFixture('chain-pem.p7b').toString().replaceAll('PKCS7', 'CERTIFICATE'),
  ],
])(
  'adds each certificate of %s once, the root first',
  async (_format, content) => {
    const { adminClient } = await createTestServer();

    const response = await postCertificate(adminClient, content);

    expect(response.data).toMatchObject({
      fingerprint: CA.fingerprint256,
      certificates: [
        { name: 'Root CA (Depot)', is_intermediate_ca: false, is_new: true },
        {
          name: 'Issuing CA (Depot)',
          fingerprint: INTERMEDIATE.fingerprint256,
          is_intermediate_ca: true,
          is_new: true,
        },
      ],
    });
  },
);

it('reads a version 1 root as a CA certificate', async () => {
  const { adminClient } = await createTestServer();

  const response = await postCertificate(
    adminClient,
    readFixture('version-1-root.crt'),
  );

  expect(response.data.type).toBe('ca_certificate');
});

it('shows a subject without escape characters', async () => {
  const { adminClient } = await createTestServer();

  const response = await postCertificate(adminClient, INTERMEDIATE.raw);

  expect(response.data.subject).toBe('O=Bell + Sons, Inc., CN=Issuing CA');
});

it('names a certificate after its common name by default', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.post('/certificates', {
    content_base64: btoa(CA_PEM),
  });

  expect(response.data.name).toBe('Root CA');
});

it('answers a duplicate in another format with the existing certificate', async () => {
  const { adminClient } = await createTestServer();
  const { id } = await getData(postCertificate(adminClient, CA_PEM));

  const response = await postCertificate(adminClient, CA.raw);

  expect(response.status).toBe(200);
  expect(response.data).toMatchObject({
    id,
    certificates: [{ id, is_new: false }],
  });
});

it('adds only the certificates of a chain that are missing', async () => {
  const { adminClient } = await createTestServer();
  await postCertificate(adminClient, CA_PEM);

  await postCertificate(adminClient, readFixture('chain-der.p7b'));

  expect((await adminClient.get('/certificates')).data.items).toMatchObject([
    { name: 'Depot' },
    { name: 'Issuing CA (Depot)' },
  ]);
});

it('adds a certificate that another organisation has', async () => {
  await postCertificate((await createTestServer()).adminClient, CA_PEM);
  const { adminClient } = await createTestServer();

  const response = await postCertificate(adminClient, CA_PEM);

  expect(response.status).toBe(201);
});

it.each([
  [
    'a certificate with its private key',
    CA_PEM + PRIVATE_KEY_PEM,
    'holds a private key',
  ],
  ['a trust store', CA_PEM.repeat(21), 'holds 21 certificates'],
  ['a chain that is cut off', CA_PEM + CA_PEM.slice(0, 500), 'cut off'],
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
