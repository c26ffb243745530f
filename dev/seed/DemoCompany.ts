import type {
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
import { buildMember } from './members';

interface CodeOptions {
  groupName?: string;
  maxUses: number;
  validDays: number;
}

/** The seeded tablets, policies and groups by name, and the admin's operations on them. */
export class DemoCompany {
  private readonly tabletsByName = new Map<string, DemoTablet>();
  private readonly groupIdsByName = new Map<string, string>();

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
        expires_at: addMilliseconds(
          this.server.context.clock.now(),
          validDays * DAY_MS,
        ),
        max_uses: maxUses,
        group_id: groupName && this.getGroupId(groupName),
      },
    );
    return code;
  }

  /** Adds the member, who then enrolls the tablet. */
  async enrollTablet(
    profile: TabletProfile,
    memberName: string,
    code: string,
  ): Promise<void> {
    const member = buildMember(memberName);
    await this.adminClient.post('/members', member);
    const device = await ApiDevice.enroll(
      await ApiClient.logIn(this.server, member),
      {
        code,
        serial: profile.serial,
        serial_source: 'platform_id',
        inventory: profile.inventory,
      },
    );
    this.tabletsByName.set(
      profile.name,
      new DemoTablet(profile, device, this.server.context.clock),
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
}
