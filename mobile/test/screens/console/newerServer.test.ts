import { screen } from '@testing-library/react-native';
import { TIMESTAMP, generateId } from '../../support/builders';
import {
  buildAssetSummary,
  buildCommand,
  buildMember,
  buildPage,
} from '../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { openDeviceDetail } from './deviceDetail/openDeviceDetail';
import { renderDevicesTab, SUMMARY } from './deviceList/renderDevicesTab';
import { openPolicies } from './policies/openPolicies';

jest.useFakeTimers();

// No enum of this version's contract has the value, so no type admits it.
const UNKNOWN_VALUE = 'newer_value' as never;
const UNKNOWN_LABEL = 'Newer value';

it.each(['by_reason', 'by_warning'] as const)(
  'counts an unknown code of %s in the overview',
  async countsKey => {
    const { server } = await renderDevicesTab();
    server.setResponse('GET /assets/summary', buildAssetSummary());
    server.setResponse('GET /devices/summary', {
      ...SUMMARY,
      [countsKey]: { ...SUMMARY[countsKey], [UNKNOWN_VALUE]: 2 },
    });

    await pressButton('Overview');

    expect(
      screen.getByRole('button', { name: /^Newer value: 2 devices/ }),
    ).toBeOnTheScreen();
  },
);

describe('a device', () => {
  it('names an unknown status', async () => {
    await openDeviceDetail({ status: UNKNOWN_VALUE });

    await pressControl('tab', 'Inventory');

    expect(screen.getByText(UNKNOWN_LABEL)).toBeOnTheScreen();
  });

  it("names an unknown status of its asset's other device", async () => {
    await openDeviceDetail({
      asset_devices: [
        {
          id: generateId(),
          name: 'Bay 1',
          status: UNKNOWN_VALUE,
          enrolled_at: TIMESTAMP,
          assigned_user: buildMember(),
        },
      ],
    });

    await pressControl('tab', 'Inventory');

    expect(screen.getByText(/· Newer value$/)).toBeOnTheScreen();
  });

  it('names an unknown state of a command', async () => {
    const { server } = await openDeviceDetail();
    server.setResponse(
      'GET /devices/:id/commands',
      buildPage([buildCommand({ state: UNKNOWN_VALUE })]),
    );

    await pressControl('tab', 'Commands');

    expect(screen.getByText(UNKNOWN_LABEL)).toBeOnTheScreen();
  });

  it('names an unknown location permission', async () => {
    await openDeviceDetail({
      location_enabled: true,
      location_permission: UNKNOWN_VALUE,
    });

    expect(screen.getByText('Permission: Newer value')).toBeOnTheScreen();
  });
});

describe('a member with an unknown role', () => {
  async function openMembers() {
    const { server } = await renderApp({ session: 'admin' });
    const member = buildMember({ display_name: 'Li Wei', role: UNKNOWN_VALUE });
    server.setResponse('GET /members', buildPage([member]));
    await pressControl('tab', 'Members');
  }

  it('is listed with that role', async () => {
    await openMembers();

    expect(screen.getByText(UNKNOWN_LABEL)).toBeOnTheScreen();
  });

  it('is confirmed for the role that the admin chose', async () => {
    await openMembers();
    await pressButton(/Li Wei/);

    await pressButton('Make administrator');

    expect(screen.getByText('Make Li Wei an administrator?')).toBeOnTheScreen();
  });
});

it('refuses to save a policy whose mail type is unknown', async () => {
  const { server } = await openPolicies({
    mail: {
      type: UNKNOWN_VALUE,
      server: 'mail.example.com',
      port: 443,
      ssl: true,
      outgoing_server: null,
      outgoing_port: null,
    },
  });
  await pressButton(/^Warehouse/);
  await fillField('Policy name', 'Depot');

  await pressButton('Save');

  expect(server.getRequests('PUT /policies/:id')).toEqual([]);
  expect(screen.getByText(/Update Tabard to edit it/)).toBeOnTheScreen();
});
