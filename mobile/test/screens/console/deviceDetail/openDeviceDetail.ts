import type { DeviceDetail } from '@tabard/contract';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildDeviceDetail,
  buildFleetSummary,
  buildPage,
} from '../../../support/consoleBuilders';
import { createTablet } from '../../../support/createTablet';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

/** Shows the Devices tab with one device, "Bay 2". `deviceRoute` serves its detail. */
export async function renderDeviceList(overrides: Partial<DeviceDetail> = {}) {
  const device = buildDeviceDetail({ name: 'Bay 2', ...overrides });
  const deviceRoute = `GET /devices/${device.id}`;
  const tablet = await createTablet({ session: 'admin' });
  tablet.server.setResponse(
    'GET /devices/summary',
    buildFleetSummary({ total: 1 }),
  );
  tablet.server.setResponse('GET /devices', buildPage([device]));
  tablet.server.setResponse(deviceRoute, device);
  await renderApp(tablet);
  await actAndFlush();
  return { ...tablet, device, deviceRoute };
}

export async function openDeviceDetail(overrides: Partial<DeviceDetail> = {}) {
  const context = await renderDeviceList(overrides);
  await pressButton(/Bay 2/);
  return context;
}

/** The ISO text of a time in the test process's own time zone. */
export function buildLocalTimestamp(localTime: string) {
  return new Date(localTime).toISOString();
}
