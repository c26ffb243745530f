import type {
  DeviceUpdate,
  EnrollmentCode,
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
  policyNames: string[];
  maxUses: number;
  validDays: number;
}

/** The seeded tablets and policies by name, and the admin's operations on them. */
export class DemoCompany {
  private readonly tabletsByName = new Map<string, DemoTablet>();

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

  async createCode({
    policyNames,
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
        policy_ids: policyNames.map(name => this.getPolicyId(name)),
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
