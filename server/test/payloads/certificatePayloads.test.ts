import { X509Certificate } from 'node:crypto';
import { expect, it } from 'vitest';
import { addFixture, readFixture } from '../support/certificates';
import { createTestServer } from '../support/createTestServer';
import { deliverApplePayloads, deliverPayload } from '../support/payloadFiles';

async function createServerWithCertificate(fileName) {
  const { adminClient } = await createTestServer();
  return { adminClient, cert_ids: [await addFixture(adminClient, fileName)] };
}

function readDer(fileName) {
  return new X509Certificate(readFixture(fileName)).raw;
}

it.each([
  ['ca.crt', 'com.apple.security.root'],
  ['intermediate.crt', 'com.apple.security.pkcs1'],
  ['ec.crt', 'com.apple.security.pkcs1'],
])('gives iPadOS %s as %s', async (fileName, expectedType) => {
  const { adminClient, cert_ids } = await createServerWithCertificate(fileName);

  const payloads = await deliverApplePayloads(adminClient, { cert_ids });

  expect(payloads).toMatchObject([
    {
      PayloadType: expectedType,
      PayloadContent: new Uint8Array(readDer(fileName)),
    },
  ]);
});

it('gives iPadOS an identity without its password', async () => {
  const { adminClient, cert_ids } =
    await createServerWithCertificate('rsa-aes.p12');

  const [payload] = await deliverApplePayloads(adminClient, { cert_ids });

  expect(payload.PayloadType).toBe('com.apple.security.pkcs12');
  expect(payload).not.toHaveProperty('Password');
});

it('gives Android a CA certificate as DER', async () => {
  const { adminClient, cert_ids } = await createServerWithCertificate('ca.crt');

  const { bytes } = await deliverPayload(adminClient, 'android', { cert_ids });

  expect(bytes).toEqual(readDer('ca.crt'));
});

it.each([
  ['ca.crt', 'ca-certificate-depot.crt', 'application/x-x509-ca-cert'],
  ['rsa-aes.p12', 'pkcs12-depot.p12', 'application/x-pkcs12'],
])(
  'gives Android %s as %s',
  async (fileName, expectedFileName, expectedContentType) => {
    const { adminClient, cert_ids } =
      await createServerWithCertificate(fileName);

    const { headers } = await deliverPayload(adminClient, 'android', {
      cert_ids,
    });

    expect(headers['content-type']).toBe(expectedContentType);
    expect(headers['content-disposition']).toContain(expectedFileName);
  },
);

it.each([
  ['ca.crt', { is_intermediate_ca: false, prompts: [] }],
  ['intermediate.crt', { is_intermediate_ca: true, prompts: [] }],
  [
    'rsa-aes.p12',
    { is_intermediate_ca: false, prompts: ['certificate_password'] },
  ],
])('tells the app which steps %s needs', async (fileName, expectedFields) => {
  const { adminClient, cert_ids } = await createServerWithCertificate(fileName);

  const { payload } = await deliverPayload(adminClient, 'ios', { cert_ids });

  expect(payload).toMatchObject(expectedFields);
});
