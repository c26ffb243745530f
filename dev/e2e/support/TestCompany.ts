import { randomUUID } from 'node:crypto';
import type { Certificate, Group, Policy, PolicyScope } from '@tabard/contract';
import {
  generateCertificatePem,
  generatePkcs12Base64,
} from '@tabard/server/test/support/generateCertificatePem';
import type { PolicyRequest } from '../../simulation/PolicyRequest';
import type { TestOrganisation } from './TestOrganisation';

const CERTIFICATE_EXPIRY = '2099-01-01T00:00:00Z';

export function generateRootPem(
  expiresAt: Date | string = CERTIFICATE_EXPIRY,
): string {
  return generateCertificatePem({ commonName: 'Company root', expiresAt });
}

export function generateIdentityBase64(password: string): string {
  return generatePkcs12Base64(
    {
      commonName: 'Company tablets',
      dnsName: 'tablets.example.com',
      expiresAt: CERTIFICATE_EXPIRY,
    },
    password,
  );
}

/** An organisation with a private CA and depots, arranged through the API. */
export class TestCompany {
  private constructor(
    readonly organisation: TestOrganisation,
    private readonly rootCaId: string,
  ) {}

  static async create(organisation: TestOrganisation): Promise<TestCompany> {
    const rootCa = await organisation.adminClient.post<Certificate>(
      '/certificates',
      { content_base64: btoa(generateRootPem()) },
    );
    return new TestCompany(organisation, rootCa.id);
  }

  /** "Company": Microsoft 365 and a certificate VPN, for all devices. */
  async createCompanyPolicy(): Promise<Policy> {
    const password = randomUUID();
    const identity = await this.organisation.adminClient.post<Certificate>(
      '/certificates',
      { content_base64: generateIdentityBase64(password), password },
    );
    const policy = await this.organisation.createPolicy({
      name: 'Company',
      wifi: null,
      mail: { type: 'exchange', server: 'outlook.office365.com' },
      vpn: {
        type: 'IKEv2',
        server: 'vpn.example.com',
        ca_cert_id: this.rootCaId,
        identity_cert_id: identity.id,
      },
    });
    return this.setScope(policy, { includes_all_devices: true });
  }

  /** "<ssid> network", with PEAP by default. It is not assigned. */
  createNetworkPolicy(
    ssid: string,
    overrides: Partial<PolicyRequest> = {},
  ): Promise<Policy> {
    return this.organisation.createPolicy({
      name: `${ssid} network`,
      wifi: {
        ssid,
        security: 'WPA2',
        eap: {
          method: 'peap',
          ca_cert_id: this.rootCaId,
          server_names: ['radius.example.com'],
        },
      },
      ...overrides,
    });
  }

  /** A group that has a network of the same name. */
  async createDepot(
    name: string,
    policyOverrides?: Partial<PolicyRequest>,
  ): Promise<Group> {
    const group = await this.organisation.adminClient.post<Group>('/groups', {
      name,
    });
    const policy = await this.createNetworkPolicy(name, policyOverrides);
    await this.setScope(policy, { group_ids: [group.id] });
    return group;
  }

  private setScope(
    policy: Policy,
    scope: Partial<PolicyScope>,
  ): Promise<Policy> {
    return this.organisation.adminClient.put(
      `/policies/${policy.id}/scope`,
      scope,
    );
  }
}
