import { hash } from 'node:crypto';
import type {
  DeviceDetail,
  DeviceUpdate,
  EnrollmentCode,
  Group,
  NewCommand,
  Policy,
} from '@tabard/contract';
import { addMilliseconds, DAY_MS } from '@tabard/server/src/time';
import { ApiClient, type InProcessServer } from '../simulation/ApiClient';
import { ApiDevice } from '../simulation/ApiDevice';
import type { TabletProfile } from './buildTabletProfile';
import { DemoTablet } from './DemoTablet';
import { buildMember, SECOND_ADMIN } from './members';

const WARRANTY_DAYS = 730;

interface AssetOptions {
  model: string;
  costCentre: string;
  ageDays: number;
  hasSim: boolean;
}

interface CodeOptions {
  groupName?: string;
  maxUses: number;
  validDays: number;
}

/** The seeded tablets, policies and groups by name, and the admin's operations on them. */
export class DemoCompany {
  private readonly tabletsByName = new Map<string, DemoTablet>();
  private readonly groupIdsByName = new Map<string, string>();
  private assetCount = 0;

  constructor(
    private readonly server: InProcessServer,
    readonly adminClient: ApiClient,
    private readonly policies: Policy[],
  ) {}

  listTablets(): DemoTablet[] {
    return [...this.tabletsByName.values()];
  }

  getTablet(name: string): DemoTablet {
    const tablet = this.tabletsByName.get(name);
    if (!tablet) {
      throw new Error(`No tablet named "${name}" is enrolled yet`);
    }
    return tablet;
  }

  getDeviceUrl(tabletName: string): string {
    return `/devices/${this.getTablet(tabletName).device.id}`;
  }

  getPolicyId(name: string): string {
    const policy = this.policies.find(candidate => candidate.name === name);
    if (!policy) {
      throw new Error(`No policy named "${name}" exists`);
    }
    return policy.id;
  }

  getGroupId(name: string): string {
    const groupId = this.groupIdsByName.get(name);
    if (!groupId) {
      throw new Error(`No group named "${name}" exists yet`);
    }
    return groupId;
  }

  logInSecondAdmin(): Promise<ApiClient> {
    return ApiClient.logIn(this.server, SECOND_ADMIN);
  }

  async createGroup(name: string, policyNames: string[]): Promise<void> {
    const { id } = await this.adminClient.post<Group>('/groups', { name });
    this.groupIdsByName.set(name, id);
    for (const policyName of policyNames) {
      const url = `/policies/${this.getPolicyId(policyName)}`;
      const { group_ids } = await this.adminClient.get<Policy>(url);
      await this.adminClient.put(`${url}/scope`, {
        group_ids: [...group_ids, id],
      });
    }
  }

  async createCode({
    groupName,
    maxUses,
    validDays,
  }: CodeOptions): Promise<string> {
    const { code } = await this.adminClient.post<EnrollmentCode>(
      '/enrollment-codes',
      {
        lifetime_min: validDays * 24 * 60,
        max_uses: maxUses,
        group_id: groupName && this.getGroupId(groupName),
      },
    );
    return code;
  }

  /** Returns the new asset's tag. */
  async addAsset({
    model,
    costCentre,
    ageDays,
    hasSim,
  }: AssetOptions): Promise<string> {
    this.assetCount += 1;
    const assetTag = `AS-${1000 + this.assetCount}`;
    await this.adminClient.post('/assets', {
      asset_tag: assetTag,
      hardware_serial: hash('sha256', assetTag).slice(0, 11).toUpperCase(),
      model,
      purchase_date: this.formatRelativeDate(-ageDays),
      warranty_end_date: this.formatRelativeDate(WARRANTY_DAYS - ageDays),
      cost_centre: costCentre,
      // Ofcom reserves 07700 900000 to 900999 for fiction.
      phone_number: hasSim ? `+44 7700 ${900_000 + this.assetCount}` : null,
    });
    return assetTag;
  }

  async addMember(memberName: string): Promise<void> {
    await this.adminClient.post('/members', buildMember(memberName));
  }

  /** Deactivation signs the tablet out. */
  async deactivateUser(tabletName: string): Promise<void> {
    const { user_id } = await this.adminClient.get<DeviceDetail>(
      this.getDeviceUrl(tabletName),
    );
    await this.adminClient.patch(`/members/${user_id}`, { is_active: false });
    this.getTablet(tabletName).isOnline = false;
  }

  async enrollTablet(
    profile: TabletProfile,
    memberName: string,
    code: string,
  ): Promise<void> {
    const device = await ApiDevice.enroll(
      await ApiClient.logIn(this.server, buildMember(memberName)),
      {
        code,
        serial: profile.serial,
        serial_source: 'platform_id',
        asset_tag: profile.assetTag,
        inventory: profile.inventory,
      },
    );
    this.tabletsByName.set(
      profile.name,
      new DemoTablet(profile, memberName, device, this.server.context.clock),
    );
  }

  async updateDevice(tabletName: string, update: DeviceUpdate): Promise<void> {
    await this.adminClient.patch(this.getDeviceUrl(tabletName), update);
  }

  async sendCommand(tabletName: string, command: NewCommand): Promise<void> {
    await this.adminClient.post('/commands', {
      ...command,
      device_ids: [this.getTablet(tabletName).device.id],
    });
  }

  formatRelativeDate(dayOffset: number): string {
    const date = addMilliseconds(
      this.server.context.clock.now(),
      dayOffset * DAY_MS,
    );
    return date.toISOString().slice(0, 10);
  }
}
