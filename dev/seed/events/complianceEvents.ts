import type {
  ActionStateUpdate,
  Inventory,
  LocationPermission,
} from '@tabard/contract';
import type { DemoEvent } from './DemoEvent';

function takeOffline(
  daysAgo: number,
  tabletName: string,
  notes?: string,
): DemoEvent {
  return {
    daysAgo,
    async run(company) {
      company.getTablet(tabletName).isOnline = false;
      if (notes) {
        await company.updateDevice(tabletName, { notes });
      }
    },
  };
}

function setLocationPermission(
  daysAgo: number,
  tabletName: string,
  permission: LocationPermission,
): DemoEvent {
  return {
    daysAgo,
    run(company) {
      company.getTablet(tabletName).locationPermission = permission;
    },
  };
}

function changeInventory(
  daysAgo: number,
  tabletName: string,
  changes: Partial<Inventory>,
): DemoEvent {
  return {
    daysAgo,
    run: company =>
      company.getTablet(tabletName).device.updateInventory(changes),
  };
}

/** The employee installs everything except the Wi-Fi profile, which stays as `update` leaves it. */
function interruptWifiInstall(
  daysAgo: number,
  tabletName: string,
  update: ActionStateUpdate,
): DemoEvent {
  return {
    daysAgo,
    async run(company) {
      const tablet = company.getTablet(tabletName);
      tablet.isAttended = false;
      for (const item of (await tablet.device.checkIn()).action_items) {
        if (item.payload.type === 'wifi') {
          await tablet.device.setActionState(item.id, update);
        } else {
          await tablet.device.installPendingItems([item]);
        }
      }
    },
  };
}

export const COMPLIANCE_EVENTS: DemoEvent[] = [
  takeOffline(40, 'Trade Counter 09', 'Spare. Kept in the back office safe.'),
  takeOffline(12, 'Van 06', 'Cracked screen. With the repairer, job 48213.'),
  takeOffline(9, 'Sales 04', 'Jörg is on parental leave for six weeks.'),
  takeOffline(3, 'Head Office 02'),
  takeOffline(2, 'Leeds Warehouse 07'),
  takeOffline(1, 'Trade Counter 05'),
  setLocationPermission(25, 'Van 10', 'denied'),
  setLocationPermission(20, 'Van 10', 'granted'),
  setLocationPermission(4, 'Van 03', 'denied'),
  changeInventory(5, 'Trade Counter 03', { is_passcode_set: false }),
  changeInventory(8, 'Trade Counter 06', { storage_free_mb: 2140 }),
  changeInventory(3, 'Van 03', { storage_free_mb: 6830 }),
  interruptWifiInstall(9, 'Bristol Depot 02', {
    state: 'failed',
    failure_reason: 'hash_mismatch',
  }),
  interruptWifiInstall(9, 'Bristol Depot 05', {
    state: 'awaiting_confirmation',
  }),
  interruptWifiInstall(19, 'Leeds Warehouse 04', {
    state: 'failed',
    failure_reason: 'install_failed',
  }),
];
