import { randomBytes } from 'node:crypto';
import type {
  EnrollmentCode,
  Inventory,
  Member,
  NewEnrollmentCode,
  NewMember,
  Policy,
} from '@tabard/contract';
import { createOrganisation } from '@tabard/server/src/organisations/createOrganisation';
import { addMilliseconds, DAY_MS } from '@tabard/server/src/time';
import { ApiClient, type InProcessServer } from '../../simulation/ApiClient';
import { ApiDevice } from '../../simulation/ApiDevice';
import type { PolicyRequest } from '../../simulation/PolicyRequest';
import { createInventory, DEFAULT_MODELS } from '../../simulation/tabletModels';

export type TestAccount = Pick<
  NewMember,
  'email' | 'display_name' | 'password'
>;

interface DeviceOptions {
  /** Default: a new employee. */
  member?: TestAccount;
  serial?: string;
  /** Default: an iPad. */
  inventory?: Partial<Inventory>;
  policyIds?: string[];
  assetTag?: string;
}

function generateHexString(): string {
  return randomBytes(6).toString('hex');
}

function generateAccount(displayName: string): TestAccount {
  return {
    email: `${generateHexString()}@example.com`,
    display_name: displayName,
    password: generateHexString(),
  };
}

/** One test's own organisation. Its methods arrange data through the API. */
export class TestOrganisation {
  private constructor(
    private readonly server: InProcessServer,
    readonly admin: TestAccount,
    readonly adminClient: ApiClient,
  ) {}

  static async create(server: InProcessServer): Promise<TestOrganisation> {
    const name = `Company ${generateHexString()}`;
    const admin = generateAccount('Test Admin');
    await createOrganisation(server.context, { name, timeZone: 'UTC', admin });
    const adminClient = await ApiClient.logIn(server, admin);
    return new TestOrganisation(server, admin, adminClient);
  }

  async createMember(
    overrides: Partial<NewMember> = {},
  ): Promise<Member & TestAccount> {
    const account = { ...generateAccount('Test Employee'), ...overrides };
    const member = await this.adminClient.post<Member>('/members', account);
    return { ...member, password: account.password };
  }

  /** Default: the policy "Warehouse" with the Wi-Fi network "Warehouse". */
  createPolicy(overrides: Partial<PolicyRequest> = {}): Promise<Policy> {
    return this.adminClient.post('/policies', {
      name: 'Warehouse',
      wifi: {
        ssid: 'Warehouse',
        security: 'WPA2',
        password: generateHexString(),
      },
      ...overrides,
    });
  }

  /** Default: one use, valid for 30 days. */
  createEnrollmentCode(
    overrides: Partial<NewEnrollmentCode> = {},
  ): Promise<EnrollmentCode> {
    return this.adminClient.post('/enrollment-codes', {
      expires_at: addMilliseconds(this.server.context.clock.now(), 30 * DAY_MS),
      max_uses: 1,
      ...overrides,
    });
  }

  async createEnrolledDevice({
    member,
    serial = generateHexString().toUpperCase(),
    inventory,
    policyIds,
    assetTag,
  }: DeviceOptions = {}): Promise<ApiDevice> {
    const { code } = await this.createEnrollmentCode({ policy_ids: policyIds });
    const client = await ApiClient.logIn(
      this.server,
      member ?? (await this.createMember()),
    );
    const model = DEFAULT_MODELS[inventory?.platform ?? 'ios'];
    return ApiDevice.enroll(client, {
      code,
      serial,
      serial_source: 'hardware',
      asset_tag: assetTag,
      inventory: { ...createInventory(model), ...inventory },
    });
  }

  async assignPolicy(policyId: string, deviceId: string): Promise<void> {
    await this.adminClient.post('/policy-assignments', {
      device_ids: [deviceId],
      add_policy_ids: [policyId],
    });
  }
}
