import type { ComponentType } from 'react';
import type { DeviceActionProps } from '../../../../src/screens/console/deviceActions/DeviceActionProps';
import type { StandInServer } from '../../../fakes/StandInServer';
import { actAndFlush } from '../../../support/actAndFlush';
import { createTablet } from '../../../support/createTablet';
import { renderComponent } from '../../../support/renderComponent';

export const TARGET = { filter: { compliance: 'noncompliant' } } as const;

/** Opens `Overlay` for a selection of 12 devices. */
export async function renderDeviceAction(
  Overlay: ComponentType<DeviceActionProps>,
  arrangeServer?: (server: StandInServer) => void,
) {
  const tablet = await createTablet({ session: 'admin' });
  tablet.server.setResponse('POST /devices/target-preview', {
    device_count: 12,
    device_names: ['Van 1', 'Van 2', 'Van 3'],
    retired_devices: [],
  });
  arrangeServer?.(tablet.server);
  const callbacks = { onDone: jest.fn(), onClose: jest.fn() };
  await renderComponent(
    <Overlay target={TARGET} deviceCount={12} {...callbacks} />,
    tablet,
  );
  await actAndFlush();
  return { ...tablet, ...callbacks };
}
