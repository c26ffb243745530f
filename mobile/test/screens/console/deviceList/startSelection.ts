import { screen } from '@testing-library/react-native';
import { generateId } from '../../../support/builders';
import { buildDeviceListItem } from '../../../support/consoleBuilders';
import { pressButton } from '../../../support/interactions';
import {
  COMPLIANT_DEVICE,
  NONCOMPLIANT_DEVICE,
  renderDevicesTab,
} from './renderDevicesTab';

export const MATCH_IDS = [
  COMPLIANT_DEVICE.id,
  NONCOMPLIANT_DEVICE.id,
  ...Array.from({ length: 118 }, () => generateId()),
];
export const THIRD_DEVICE = buildDeviceListItem({ name: 'Dock 9' });

export async function startSelection() {
  const tablet = await renderDevicesTab(server => {
    server.setResponse('POST /commands', { created_count: 1 });
    server.setResponse('GET /devices/ids', {
      device_count: 120,
      device_ids: MATCH_IDS,
    });
    server.holdResponses('POST /devices/retirement-preview');
  });
  await pressButton('Select devices');
  return tablet;
}

export async function requestInventory() {
  await pressButton('Manage');
  await pressButton('Request inventory');
  await pressButton('Request');
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
