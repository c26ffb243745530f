import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildComplianceReason } from '../../../support/builders';
import {
  buildDeviceListItem,
  buildFleetSummary,
  buildPage,
} from '../../../support/consoleBuilders';
import { createTablet, type Tablet } from '../../../support/createTablet';
import {
  fillField,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

type Server = Tablet['server'];

const COMPLIANT_DEVICE = buildDeviceListItem({ name: 'Bay 2' });

export const NONCOMPLIANT_DEVICE = buildDeviceListItem({
  name: 'Van 14',
  model: 'ET40',
  platform: 'android',
  os_version: '13',
  storage_free_mb: 850,
  compliance: 'noncompliant',
  compliance_details: [
    buildComplianceReason({
      code: 'checkin_overdue',
      message: 'No check-in for more than 7 days',
      remediation: 'Open Tabard to check in.',
      started_at: new Date('2026-03-17T12:00').toISOString(),
    }),
    buildComplianceReason({ message: 'VPN profile is not installed' }),
  ],
});

export const SUMMARY = buildFleetSummary({
  total: 120,
  by_compliance: { compliant: 108, pending: 9, noncompliant: 3 },
  by_status: { enrolled: 118, retire_requested: 2, retired: 1 },
  by_reason: {
    payload_failed: 0,
    checkin_overdue: 3,
    location_permission_denied: 0,
    action_pending: 10,
  },
  by_warning: {
    certificate_expiring: 0,
    certificate_expired: 0,
    storage_low: 4,
    no_policy_assigned: 0,
  },
  by_last_seen: { '24h': 100, '7d': 117, over_7d: 3, over_30d: 1 },
  by_os_version: [
    { platform: 'android', os_version: '13', count: 70 },
    { platform: 'ios', os_version: '18.2', count: 40 },
    { platform: 'android', os_version: '9', count: 6 },
    { platform: 'ios', os_version: '18.1', count: 4 },
  ],
  by_model: [{ model: 'ET40', count: 120 }],
});

/** Launches an admin's phone. Every filter matches 120 devices, of which the server returns two. */
export async function renderDevicesTab(
  arrangeServer?: (server: Server) => void,
) {
  const tablet = await createTablet({ session: 'admin' });
  tablet.server.setResponse(
    'GET /devices',
    buildPage([COMPLIANT_DEVICE, NONCOMPLIANT_DEVICE]),
  );
  tablet.server.setResponse('GET /devices/count', { device_count: 120 });
  tablet.server.setResponse('GET /devices/summary', SUMMARY);
  arrangeServer?.(tablet.server);
  await resizeWindow(PHONE_WINDOW);
  await renderApp(tablet);
  await actAndFlush();
  return tablet;
}

export function getLastQuery(server: Server, route = 'GET /devices') {
  return server.getRequests(route).at(-1)?.query;
}

export function getDeviceRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(name) });
}

export async function chooseFilter(facetLabel: string, optionLabel: string) {
  await pressButton(facetLabel);
  await pressControl('radio', optionLabel);
}

export async function searchDevices(text: string) {
  await fillField('Search devices', text);
  await actAndFlush(() => jest.advanceTimersByTime(1000));
  await actAndFlush();
}
