import type { Asset } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildAsset,
  buildAssetDevice,
  buildPage,
} from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { openDeviceDetail, renderDeviceList } from './openDeviceDetail';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PATCH /devices/:id';
const LINK_ROUTE = 'POST /devices/:id/asset-link';

it('changes the asset state from the one that the admin saw', async () => {
  const { server } = await openDeviceDetail();

  await pressButton('Asset state: In use');
  await pressControl('radio', /In repair/);
  await pressButton('Save');

  expect(server.getLastBody(UPDATE_ROUTE)).toMatchObject({
    asset_state: 'in_repair',
    expected_values: { asset_state: 'in_use' },
  });
});

it("replaces another admin's asset state at the second save", async () => {
  const { server } = await openDeviceDetail();
  server.setFault(
    UPDATE_ROUTE,
    buildErrorResponse(409, 'version_conflict', 'Changed meanwhile', {
      asset_state: 'Another administrator changed this to "lost".',
    }),
  );
  await pressButton('Asset state: In use');
  await pressControl('radio', /In repair/);
  await pressButton('Save');

  await pressButton('Save');

  expect(server.getLastBody(UPDATE_ROUTE).expected_values).toEqual({});
});

describe('a lost asset', () => {
  it('does not read as compliant', async () => {
    await openDeviceDetail({ asset_state: 'lost', compliance: 'compliant' });

    expect(screen.getByText('This tablet is lost')).toBeOnTheScreen();
    expect(screen.queryByText(/^Compliant|No compliance issues/)).toBeNull();
  });

  it('lists the credentials that it downloaded', async () => {
    await openDeviceDetail({
      status: 'retired',
      asset_state: 'lost',
      downloaded_credentials: [{ type: 'wifi', subject: 'Warehouse' }],
    });

    expect(screen.getByText('Wi-Fi profile: Warehouse')).toBeOnTheScreen();
  });

  it.each([
    ['enrolled', 'in_use'],
    ['retired', 'in_stock'],
  ] as const)(
    'whose device is %s becomes %s when found',
    async (status, expectedState) => {
      const { server } = await openDeviceDetail({
        status,
        asset_state: 'lost',
      });

      await pressButton('Mark as found');
      await pressButton('It is found');

      expect(server.getLastBody(UPDATE_ROUTE)).toMatchObject({
        asset_state: expectedState,
      });
    },
  );

  it('is retired as lost by default', async () => {
    await openDeviceDetail({ asset_state: 'lost' });

    await pressButton('Retire device');

    expect(
      screen.getByRole('switch', { name: 'Lost or stolen' }),
    ).toBeChecked();
  });
});

describe('a tag that did not link at enrollment', () => {
  const oldDevice = buildAssetDevice({ name: 'Van 3' });
  const asset = buildAsset({ device: oldDevice });

  async function openClaim(taggedAssets: Asset[]) {
    const context = await renderDeviceList({ claimed_asset_tag: 'AS-1017' });
    context.server.setResponse('GET /assets', buildPage(taggedAssets));
    context.server.setResponse(LINK_ROUTE, context.device);
    await pressButton(/Bay 2/);
    await actAndFlush();
    return context;
  }

  it('names the device that linking retires', async () => {
    await openClaim([asset]);

    await pressButton('Link it');

    expect(screen.getByText('This retires Van 3')).toBeOnTheScreen();
  });

  it('links the asset and retires its old device in one request', async () => {
    const { server } = await openClaim([asset]);

    await pressButton('Link it');
    await pressButton('Link and retire');

    expect(server.getLastBody(LINK_ROUTE)).toMatchObject({
      asset_id: asset.id,
      retire_device_id: oldDevice.id,
    });
  });

  it('reports success on Retry after a lost response', async () => {
    const { server, device, deviceRoute } = await openClaim([asset]);
    await pressButton('Link it');
    server.setFault(LINK_ROUTE, 'lost_response', 1);
    server.setResponse(deviceRoute, { ...device, claimed_asset_tag: null });
    await pressButton('Link and retire');

    await pressButton('Retry');

    expect(screen.getByText('Linked to AS-1017')).toBeOnTheScreen();
  });

  it.each([
    ['Use this tag', 'AS-1017'],
    ['Ignore', null],
  ])(
    'is resolved with "%s" when no asset has it',
    async (label, expectedTag) => {
      const { server } = await openClaim([]);

      await pressButton(label);

      expect(server.getLastBody(UPDATE_ROUTE)).toMatchObject({
        asset_tag: expectedTag,
      });
    },
  );

  it("is ignored only while the device's tag is the one that the admin saw", async () => {
    const { server } = await openClaim([asset]);

    await pressButton('Ignore');

    expect(server.getLastBody(UPDATE_ROUTE).expected_values).toEqual({
      asset_tag: null,
    });
  });
});

it('links an asset that is chosen from the menu', async () => {
  const asset = buildAsset();
  const { server } = await openDeviceDetail();
  server.setResponse('GET /assets', buildPage([asset]));
  await pressButton('Device actions');
  await pressButton(/Link to an asset/);

  await pressControl('radio', /AS-1017/);
  await pressButton('Link');

  expect(server.getLastBody(LINK_ROUTE)).toEqual({
    asset_id: asset.id,
    request_id: expect.any(String),
  });
});

it.each([
  ['in_use', true],
  ['lost', false],
] as const)(
  'says whether linking a device that is %s marks a lost asset as found',
  async (deviceState, isMarkedAsFound) => {
    const { server } = await openDeviceDetail({ asset_state: deviceState });
    const lostAsset = buildAsset({ asset_state: 'lost' });
    server.setResponse('GET /assets', buildPage([lostAsset]));
    await pressButton('Device actions');
    await pressButton(/Link to an asset/);

    await pressControl('radio', /AS-1017/);

    const notice = screen.queryByText('Linking marks it as found.');
    expect(notice !== null).toBe(isMarkedAsFound);
  },
);

it('leads from a retired device to the one that replaced it', async () => {
  const successor = buildAssetDevice({ name: 'Van 3' });
  const { server } = await openDeviceDetail({
    status: 'retired',
    asset_devices: [successor],
  });

  await pressButton(/now enrolled as Van 3/);

  expect(server.getRequests(`GET /devices/${successor.id}`)).toHaveLength(1);
});
