import { X509Certificate } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addFixture, readFixture } from '../support/certificates';
import { createTestServer } from '../support/createTestServer';
import { deliverApplePayloads, deliverPayload } from '../support/payloadFiles';
import { buildEnterpriseWifi, WIFI } from '../support/policies';

const CA_DER = new X509Certificate(readFixture('ca.crt')).raw;
const IKEV2 = { server: 'vpn.example.com', type: 'IKEv2' };
const EXCHANGE = { type: 'exchange', server: 'outlook.office365.com' };

async function createServerWithCertificates(identityFileName) {
  const { adminClient } = await createTestServer();
  const certificateIds = {
    ca_cert_id: await addFixture(adminClient, 'ca.crt'),
    identity_cert_id:
      identityFileName && (await addFixture(adminClient, identityFileName)),
  };
  return { adminClient, certificateIds };
}

describe('iPadOS', () => {
  it('marks a hidden network', async () => {
    const { adminClient } = await createTestServer();

    const [wifi] = await deliverApplePayloads(adminClient, {
      wifi: { ...WIFI, is_hidden: true },
    });

    expect(wifi.HIDDEN_NETWORK).toBe(true);
  });

  it('gets PEAP with its CA and without a login', async () => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates();

    const [wifi, ca] = await deliverApplePayloads(adminClient, {
      wifi: buildEnterpriseWifi(certificateIds),
    });

    expect(Buffer.from(ca.PayloadContent)).toEqual(CA_DER);
    expect(wifi.EAPClientConfiguration).toEqual({
      AcceptEAPTypes: [25],
      PayloadCertificateAnchorUUID: [ca.PayloadUUID],
      TLSTrustedServerNames: ['radius.example.com'],
    });
  });

  it('gets EAP-TLS with its identity', async () => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates('rsa-aes.p12');

    const [wifi, , identity] = await deliverApplePayloads(adminClient, {
      wifi: buildEnterpriseWifi({ ...certificateIds, method: 'tls' }),
    });

    expect(identity.PayloadType).toBe('com.apple.security.pkcs12');
    expect(wifi).toMatchObject({
      PayloadCertificateUUID: identity.PayloadUUID,
      EAPClientConfiguration: {
        AcceptEAPTypes: [13],
        UserName: 'tablets.example.com',
      },
    });
  });

  it('gets a VPN login with its private CA', async () => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates();

    const [vpn, ca] = await deliverApplePayloads(adminClient, {
      vpn: { ...IKEV2, ...certificateIds },
    });

    expect(ca.PayloadType).toBe('com.apple.security.root');
    expect(vpn.IKEv2).toMatchObject({
      AuthenticationMethod: 'None',
      ExtendedAuthEnabled: 1,
      ServerCertificateIssuerCommonName: 'Root CA',
    });
  });

  it.each([
    ['rsa-aes.p12', { LocalIdentifier: 'tablets.example.com' }],
    [
      'ec-chain.p12',
      { LocalIdentifier: 'EC tablet', CertificateType: 'ECDSA256' },
    ],
  ])('gets a VPN with the identity %s', async (fileName, expectedKeys) => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates(fileName);

    const [vpn, , identity] = await deliverApplePayloads(adminClient, {
      vpn: { ...IKEV2, ...certificateIds },
    });

    expect(vpn.IKEv2).toEqual({
      RemoteAddress: IKEV2.server,
      RemoteIdentifier: IKEV2.server,
      ServerCertificateIssuerCommonName: 'Root CA',
      AuthenticationMethod: 'Certificate',
      PayloadCertificateUUID: identity.PayloadUUID,
      ExtendedAuthEnabled: 0,
      ...expectedKeys,
    });
  });

  it('chooses its own IKEv2 identifier by default', async () => {
    const { adminClient } = await createTestServer();

    const [vpn] = await deliverApplePayloads(adminClient, { vpn: IKEV2 });

    expect(vpn.IKEv2.LocalIdentifier).toBe('');
  });

  it('gets Exchange with OAuth', async () => {
    const { adminClient } = await createTestServer();

    const [mail] = await deliverApplePayloads(adminClient, { mail: EXCHANGE });

    expect(mail).toMatchObject({
      PayloadType: 'com.apple.eas.account',
      Host: EXCHANGE.server,
      SSL: true,
      OAuth: true,
    });
  });
});

describe('Android', () => {
  it('marks a hidden network', async () => {
    const { adminClient } = await createTestServer();

    const { data } = await deliverPayload(adminClient, 'android', {
      wifi: { ...WIFI, is_hidden: true },
    });

    expect(data.is_hidden).toBe(true);
  });

  it('gets PEAP with its CA and without wildcards', async () => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates();
    const server_names = ['radius.example.com', '*.wifi.example.com'];

    const { data } = await deliverPayload(adminClient, 'android', {
      wifi: buildEnterpriseWifi({ ...certificateIds, server_names }),
    });

    expect(data.eap).toEqual({
      method: 'peap',
      ca_certificate: CA_DER.toString('base64'),
      domain_suffixes: ['radius.example.com', 'wifi.example.com'],
      identity: null,
    });
  });

  it('gets EAP-TLS with its identity', async () => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates('rsa-aes.p12');
    const identityFile = await deliverPayload(adminClient, 'android', {
      cert_ids: [certificateIds.identity_cert_id],
    });

    const { data } = await deliverPayload(adminClient, 'android', {
      wifi: buildEnterpriseWifi({ ...certificateIds, method: 'tls' }),
    });

    expect(data.eap.identity).toEqual({
      name: 'tablets.example.com',
      pkcs12: identityFile.bytes.toString('base64'),
    });
  });

  it('gets a VPN with its certificates', async () => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates('rsa-aes.p12');

    const { data } = await deliverPayload(adminClient, 'android', {
      vpn: { ...IKEV2, ...certificateIds },
    });

    expect(data).toMatchObject({
      local_identifier: 'tablets.example.com',
      ca_certificate: CA_DER.toString('base64'),
      identity: { name: 'tablets.example.com' },
    });
  });

  it('gets the Exchange settings', async () => {
    const { adminClient } = await createTestServer();

    const { data } = await deliverPayload(adminClient, 'android', {
      mail: EXCHANGE,
    });

    expect(data).toMatchObject({
      mail_type: 'exchange',
      server: EXCHANGE.server,
      port: 443,
      ssl: true,
    });
  });

  it.each([
    ['password', ids => ({ wifi: buildEnterpriseWifi(ids) })],
    ['shared_secret', ids => ({ vpn: { ...IKEV2, ...ids } })],
    ['outgoing_server', () => ({ mail: EXCHANGE })],
  ])(
    'gets no %s key in a variant that app 1.0 must refuse',
    async (key, buildFields) => {
      const { adminClient, certificateIds } =
        await createServerWithCertificates();

      const { data } = await deliverPayload(
        adminClient,
        'android',
        buildFields(certificateIds),
      );

      expect(data).not.toHaveProperty(key);
    },
  );
});

it.each([
  ['a Wi-Fi password', () => ({ wifi: WIFI }), []],
  [
    'PEAP',
    ({ ca_cert_id }) => ({ wifi: buildEnterpriseWifi({ ca_cert_id }) }),
    ['login'],
  ],
  [
    'EAP-TLS',
    ids => ({ wifi: buildEnterpriseWifi({ ...ids, method: 'tls' }) }),
    ['certificate_password'],
  ],
  ['a VPN login', () => ({ vpn: IKEV2 }), ['login']],
  [
    'a certificate VPN',
    ids => ({ vpn: { ...IKEV2, ...ids } }),
    ['certificate_password'],
  ],
  ['Exchange', () => ({ mail: EXCHANGE }), ['oauth']],
])(
  'tells the app what the user enters for %s',
  async (_variant, buildFields, expectedPrompts) => {
    const { adminClient, certificateIds } =
      await createServerWithCertificates('rsa-aes.p12');

    const { payload } = await deliverPayload(
      adminClient,
      'ios',
      buildFields(certificateIds),
    );

    expect(payload.prompts).toEqual(expectedPrompts);
  },
);
