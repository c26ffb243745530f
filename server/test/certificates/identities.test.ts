import { X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';
import forge from 'node-forge';
import { describe, expect, it } from 'vitest';
import {
  addFixture,
  postCertificate,
  readFixture,
} from '../support/certificates';
import { createTestServer } from '../support/createTestServer';
import { deliverPayload } from '../support/payloadFiles';

function hasOid(file, oidName) {
  return file.includes(
    forge.asn1.oidToDer(forge.pki.oids[oidName]).toHex(),
    0,
    'hex',
  );
}

async function deliverIdentity(fileName) {
  const { adminClient } = await createTestServer();
  const cert_ids = [await addFixture(adminClient, fileName)];
  return (await deliverPayload(adminClient, 'android', { cert_ids })).bytes;
}

it.each([
  ['rsa-aes.p12', 'rsa.crt', 'RSA', 'tablets.example.com'],
  ['rsa-legacy.p12', 'rsa.crt', 'RSA', 'tablets.example.com'],
  ['ec-chain.p12', 'ec.crt', 'ECDSA256', null],
])(
  'reads the identity in %s',
  async (fileName, certificateFileName, key_type, alt_name) => {
    const { adminClient } = await createTestServer();
    const { fingerprint256 } = new X509Certificate(
      readFixture(certificateFileName),
    );

    const response = await postCertificate(
      adminClient,
      readFixture(fileName),
      'secret',
    );

    expect(response.data).toMatchObject({
      type: 'pkcs12',
      fingerprint: fingerprint256,
      key_type,
      alt_name,
    });
  },
);

describe.each(['rsa-aes.p12', 'ec-chain.p12'])(
  'the delivered form of %s',
  fileName => {
    it('uses 3DES and a SHA-1 MAC, which every tablet reads', async () => {
      const file = await deliverIdentity(fileName);

      const oidNames = [
        'pbeWithSHAAnd3-KeyTripleDES-CBC',
        'sha1',
        'pkcs5PBES2',
        'sha256',
      ];
      expect(oidNames.filter(oidName => hasOid(file, oidName))).toEqual([
        'pbeWithSHAAnd3-KeyTripleDES-CBC',
        'sha1',
      ]);
    });

    it('opens in OpenSSL with the uploaded password only', async () => {
      const pfx = await deliverIdentity(fileName);

      expect(() =>
        createSecureContext({ pfx, passphrase: 'secret' }),
      ).not.toThrow();
      expect(() => createSecureContext({ pfx, passphrase: 'other' })).toThrow(
        'mac verify failure',
      );
    });
  },
);

it("keeps an identity's chain", async () => {
  const file = await deliverIdentity('ec-chain.p12');

  expect(file.includes(new X509Certificate(readFixture('ca.crt')).raw)).toBe(
    true,
  );
});

it('adds the same file once', async () => {
  const { adminClient } = await createTestServer();
  const firstId = await addFixture(adminClient, 'rsa-aes.p12');

  expect(await addFixture(adminClient, 'rsa-aes.p12')).toBe(firstId);
});

it('adds another export of the same identity, whose password can differ', async () => {
  const { adminClient } = await createTestServer();
  const firstId = await addFixture(adminClient, 'rsa-aes.p12');

  expect(await addFixture(adminClient, 'rsa-legacy.p12')).not.toBe(firstId);
});

it.each([
  ['rsa-aes.p12', 'incorrect', 'password', 'Wrong password for this file'],
  ['rsa-aes.p12', undefined, 'password', "Enter this file's password"],
  ['unicode-password-aes.p12', 'Schlüssel€', 'password', 'with accents'],
  ['empty-password-aes.p12', '', 'content_base64', 'has no password'],
  ['empty-password-legacy.p12', undefined, 'content_base64', 'has no password'],
  ['ed25519.p12', 'secret', 'content_base64', 'need an RSA key'],
])(
  'refuses %s with the password %j',
  async (fileName, password, field, cause) => {
    const { adminClient } = await createTestServer();

    const response = await postCertificate(
      adminClient,
      readFixture(fileName),
      password,
    );

    expect(response.data.field_errors).toEqual({
      [field]: expect.stringContaining(cause),
    });
  },
);

it('refuses a file whose key derivation would take hours', async () => {
  const { adminClient } = await createTestServer();
  const pfx = forge.asn1.fromDer(readFixture('rsa-aes.p12').toString('binary'));
  const macIterationCount = pfx.value[2].value[2];
  macIterationCount.value = forge.asn1.integerToDer(2 ** 31 - 1).getBytes();
  const content = Buffer.from(forge.asn1.toDer(pfx).getBytes(), 'binary');

  const response = await postCertificate(adminClient, content, 'password');

  expect(response.data.field_errors).toHaveProperty('content_base64');
});
