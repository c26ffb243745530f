import { StandInResponse } from '../fakes/standIn/http';
import {
  buildDeviceListItem,
  buildFleetSummary,
  buildPage,
} from '../support/consoleBuilders';
import { pressButton, pressControl } from '../support/interactions';
import { enrollTablet, PLATFORMS } from './NativeTablet';

jest.useFakeTimers();

it.each(PLATFORMS)(
  "opens the downloaded export in the system's viewer on %s",
  async platform => {
    const { server, system } = await enrollTablet(platform, 'admin');
    server.setResponse('GET /devices', buildPage([buildDeviceListItem()]));
    server.setResponse('GET /devices/summary', buildFleetSummary({ total: 1 }));
    server.setResponse(
      'GET /devices/export',
      new StandInResponse(200, 'Name\nBay 2', 'text/csv'),
    );
    await pressControl('tab', /^Console/);
    await pressButton('Export');

    await pressButton(/Today/);

    expect(system.openedPaths).toEqual([expect.stringMatching(/\.csv$/)]);
    expect(system.files.get(system.openedPaths[0])).toBe('Name\nBay 2');
  },
);
