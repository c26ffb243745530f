import type {
  DeviceView,
  LocationPermission,
  LocationSample,
  UsageReport,
} from '@tabard/contract';
import { DAY_MS, type Clock } from '@tabard/server/src/time';
import type { ApiDevice } from '../simulation/ApiDevice';
import type { TabletProfile } from './buildTabletProfile';
import { USAGE_PERIOD_AGE_DAYS } from './policies';
import { getRandomInteger } from './random';

/** A seeded tablet and the behaviour of its employee. */
export class DemoTablet {
  isOnline = true;
  /** While false, the employee installs and reads nothing. */
  isAttended = true;
  locationPermission: LocationPermission = 'granted';
  private view: DeviceView | null = null;
  private checkinCount = 0;

  constructor(
    readonly profile: TabletProfile,
    readonly memberName: string,
    readonly device: ApiDevice,
    private readonly clock: Clock,
  ) {}

  /** The employee responds at the first check-in, and at two in three of the later ones. */
  async checkIn(): Promise<void> {
    if (!this.isOnline) {
      return;
    }
    this.checkinCount += 1;
    this.device.updateInventory({
      battery_pct: this.getRandomValue('battery', 18, 100),
      is_charging: this.getRandomValue('charging', 1, 4) === 1,
    });
    const view = await this.device.checkIn({
      usage: this.getUsageReport(),
      ...(this.view?.device.location_enabled && {
        location_permission: this.locationPermission,
        locations:
          this.locationPermission === 'granted' ? [this.getLocation()] : [],
      }),
    });
    this.view = view;

    if (view.commands.some(command => command.type === 'retire')) {
      this.isOnline = false;
      return;
    }
    if (view.commands.length > 0) {
      await this.device.checkIn({
        acked_command_ids: view.commands.map(command => command.id),
      });
    }
    const isResponding =
      this.checkinCount === 1 || this.getRandomValue('response', 1, 3) > 1;
    if (this.isAttended && isResponding) {
      await this.device.installPendingItems(view.action_items);
      await this.device.readMessages(view.messages);
    }
  }

  private getRandomValue(field: string, min: number, max: number): number {
    return getRandomInteger(
      `${this.profile.name} ${field} ${this.checkinCount}`,
      min,
      max,
    );
  }

  /** Inland England, between Swindon and Leeds. */
  private getLocation(): LocationSample {
    return {
      lat: this.getRandomValue('latitude', 515_000, 538_000) / 10_000,
      lng: this.getRandomValue('longitude', -22_000, -9000) / 10_000,
      accuracy_m: this.getRandomValue('accuracy', 5, 60),
      recorded_at: this.clock.now().toISOString(),
    };
  }

  /** Only Android measures its own data use. */
  private getUsageReport(): UsageReport | null {
    const { usage, inventory } = this.profile;
    if (!this.view || !usage || inventory.platform !== 'android') {
      return null;
    }
    const { period_start, period_starts_at } = this.view.usage;
    const periodAgeMs =
      this.clock.now().getTime() - Date.parse(period_starts_at);
    const fraction = Math.min(
      1,
      periodAgeMs / (USAGE_PERIOD_AGE_DAYS * DAY_MS),
    );
    return {
      period_start,
      home_mb: Math.round(usage.home_mb * fraction),
      roaming_mb: Math.round(usage.roaming_mb * fraction),
    };
  }
}
