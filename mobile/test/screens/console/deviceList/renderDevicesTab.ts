import {
  reasonCodeSchema,
  warningCodeSchema,
  type DeviceListItem,
} from '@tabard/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { LIVE_INTERVAL_MS } from '../../../../src/queries/useLiveQuery';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildComplianceReason } from '../../../support/builders';
import {
  buildCounts,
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

export const COMPLIANT_DEVICE = buildDeviceListItem({ name: 'Bay 2' });

export const NONCOMPLIANT_DEVICE = buildDeviceListItem({
  name: 'Van 14',
  model: 'ET40',
  platform: 'android',
  os_version: '13',
  storage_free_mb: 850,
  warranty_end_date: '2026-05-01',
  warning_codes: ['storage_low'],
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
  retire_queued_count: 1,
  by_reason: buildCounts(reasonCodeSchema.options, {
    checkin_overdue: 3,
    action_pending: 10,
  }),
  by_warning: buildCounts(warningCodeSchema.options, { storage_low: 4 }),
  by_last_seen: { '24h': 100, '7d': 117, over_7d: 3, over_30d: 1 },
  by_os_version: [
    { platform: 'android', os_version: '13', count: 70 },
    { platform: 'ios', os_version: '18.2', count: 40 },
    { platform: 'android', os_version: '9', count: 6 },
    { platform: 'ios', os_version: '18.1', count: 4 },
  ],
  by_model: [{ model: 'ET40', count: 120 }],
});

/** Launches an admin's phone. Every filter matches 120 devices, of which the first page holds two. */
export async function renderDevicesTab(
  arrangeServer?: (server: Server) => void,
) {
  const tablet = await createTablet({ session: 'admin' });
  tablet.server.setResponse(
    'GET /devices',
    buildPage([COMPLIANT_DEVICE, NONCOMPLIANT_DEVICE], 'cursor'),
  );
  tablet.server.setResponse('GET /devices/count', { device_count: 120 });
  tablet.server.setResponse('GET /devices/summary', SUMMARY);
  arrangeServer?.(tablet.server);
  await resizeWindow(PHONE_WINDOW);
  await renderApp(tablet);
  await actAndFlush();
  return tablet;
}

/** From now on, every filter matches exactly `devices`, or `retiredDevices` if it asks for those. */
export function setMatches(
  server: Server,
  devices: DeviceListItem[],
  retiredDevices: DeviceListItem[] = [],
) {
  server.setHandler('GET /devices', ({ query }) =>
    buildPage(query.status === 'retired' ? retiredDevices : devices),
  );
  server.setResponse('GET /devices/count', { device_count: devices.length });
}

export function advanceLiveInterval() {
  return actAndFlush(() => jest.advanceTimersByTime(LIVE_INTERVAL_MS));
}

export function getLastQuery(server: Server, route = 'GET /devices') {
  return server.getRequests(route).at(-1)?.query;
}

export function getDeviceRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(name) });
}

/** Through the filter sheet, which shows the options of some facets and has a row for each other. */
export async function chooseFilter(facetLabel: string, optionLabel: string) {
  await pressButton('Filters');
  if (!screen.queryByRole('heading', { name: facetLabel })) {
    // The list behind the sheet can have a chip of the same name.
    const [facetRow] = screen
      .getAllByRole('button', { name: facetLabel })
      .reverse();
    await actAndFlush(() => facetRow && fireEvent.press(facetRow));
  }
  await pressControl('radio', optionLabel);
  await pressButton(/^Show .*devices?$/);
}

export async function searchDevices(text: string) {
  await fillField('Search devices', text);
  await actAndFlush(() => jest.advanceTimersByTime(1000));
  await actAndFlush();
}
