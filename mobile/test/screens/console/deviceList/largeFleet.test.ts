import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildDeviceDetail,
  buildDeviceListItem,
  buildPage,
} from '../../../support/consoleBuilders';
import { PHONE_WINDOW, pressButton } from '../../../support/interactions';
import { advanceLiveInterval, renderDevicesTab } from './renderDevicesTab';

jest.useFakeTimers();

const DEVICE_COUNT = 5000;
const ROW_HEIGHT = 66;
const devices = Array.from({ length: DEVICE_COUNT }, (_, index) =>
  buildDeviceListItem({ name: `Tablet ${index}` }),
);

/** The first page has 50 devices and each later one 200, so 26 pages hold the fleet. */
async function renderPages(pageCount: number) {
  const tablet = await renderDevicesTab(server => {
    server.setHandler('GET /devices', ({ query }) => {
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + Number(query.limit ?? 50);
      return buildPage(
        devices.slice(startIndex, endIndex),
        endIndex < DEVICE_COUNT ? String(endIndex) : null,
      );
    });
    const firstDevice = buildDeviceDetail(devices[0]);
    server.setResponse(`GET /devices/${firstDevice.id}`, firstDevice);
    server.setResponse('POST /commands', { created_count: 1 });
  });
  for (let loadedCount = 1; loadedCount < pageCount; loadedCount += 1) {
    await actAndFlush(() =>
      fireEvent(screen.getByText('Tablet 0'), 'endReached'),
    );
  }
  tablet.server.clearRequests();
  return tablet;
}

/** Jest lays nothing out, so this reports the sizes that a phone would. */
async function scrollToEnd() {
  const firstRow = screen.getByText('Tablet 0');
  const { width, height } = PHONE_WINDOW;
  const contentHeight = DEVICE_COUNT * ROW_HEIGHT;
  fireEvent(firstRow, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height: ROW_HEIGHT } },
  });
  fireEvent(firstRow, 'contentSizeChange', width, contentHeight);
  fireEvent.scroll(firstRow, {
    nativeEvent: {
      contentOffset: { x: 0, y: contentHeight - height },
      contentSize: { width, height: contentHeight },
      layoutMeasurement: PHONE_WINDOW,
    },
  });
  await actAndFlush(() => jest.advanceTimersByTime(1000));
}

async function requestInventoryInDetail() {
  await pressButton(/Tablet 0/);
  await pressButton('Request inventory');
  await pressButton('Request');
}

it('mounts only the rows near the viewport at the end of 5,000 devices', async () => {
  await renderPages(26);

  await scrollToEnd();

  expect(screen.getByText('Tablet 4999')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Tablet \d+$/).length).toBeLessThan(200);
});

it('does not refetch for a mutation on another screen', async () => {
  const { server } = await renderPages(3);

  await requestInventoryInDetail();

  expect(server.getRequests('GET /devices')).toHaveLength(0);
});

it('refetches the loaded pages on return from a mutation', async () => {
  const { server } = await renderPages(3);
  await requestInventoryInDetail();

  await pressButton('Back');

  expect(server.getRequests('GET /devices')).toHaveLength(3);
});

it('does not refetch a long list on return from only viewing a device', async () => {
  const { server } = await renderPages(3);
  await pressButton(/Tablet 0/);

  await pressButton('Back');

  expect(server.getRequests('GET /devices')).toHaveLength(0);
});

it('reloads only the first page on pull to refresh', async () => {
  const { server } = await renderPages(3);

  await actAndFlush(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );

  expect(server.getRequests('GET /devices')).toHaveLength(1);
});

it('polls three loaded pages once in three intervals', async () => {
  const { server } = await renderPages(3);

  for (let intervalCount = 0; intervalCount < 3; intervalCount += 1) {
    await advanceLiveInterval();
  }

  expect(server.getRequests('GET /devices')).toHaveLength(3);
});
