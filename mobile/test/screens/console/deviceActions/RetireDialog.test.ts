import type { RetirementPreview } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { RetireDialog } from '../../../../src/screens/console/deviceActions/RetireDialog';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderDeviceAction, TARGET } from './renderDeviceAction';

jest.useFakeTimers();

const PREVIEW_ROUTE = 'POST /devices/retirement-preview';
const PREVIEW: RetirementPreview = {
  device_count: 12,
  device_names: ['Van 1', 'Van 2'],
  signed_out_count: 0,
  includes_own_device: false,
  downloaded_credentials: [],
};

function renderDialog(overrides: Partial<RetirementPreview> = {}) {
  return renderDeviceAction(RetireDialog, server => {
    server.setResponse(PREVIEW_ROUTE, { ...PREVIEW, ...overrides });
    server.setResponse('POST /commands', { created_count: 12 });
  });
}

function renderDialogWithFailedPreview() {
  return renderDeviceAction(RetireDialog, server => {
    server.setResponse(PREVIEW_ROUTE, PREVIEW);
    server.setFault(PREVIEW_ROUTE, 'timeout', 1);
  });
}

it('names the devices', async () => {
  await renderDialog();

  expect(screen.getByText('Van 1, Van 2 and 10 more')).toBeOnTheScreen();
});

it('does not count selected devices that are already retired', async () => {
  await renderDialog({ device_count: 10 });

  expect(screen.getByText('Retire 10 devices?')).toBeOnTheScreen();
});

it('says that installed profiles stay', async () => {
  await renderDialog();

  expect(screen.getByText(/Installed profiles stay/)).toBeOnTheScreen();
});

it('lists the credentials to rotate', async () => {
  await renderDialog({
    downloaded_credentials: [
      { type: 'vpn', subject: 'vpn.example.com' },
      { type: 'wifi', subject: 'Warehouse' },
    ],
  });

  expect(
    screen.getByText('VPN profile: vpn.example.com\nWi-Fi profile: Warehouse'),
  ).toBeOnTheScreen();
});

it("warns when the admin's own tablet is included", async () => {
  await renderDialog({ includes_own_device: true });

  expect(
    screen.getByText('This includes the tablet you are using'),
  ).toBeOnTheScreen();
});

it('waits for the next check-in by default', async () => {
  const { server } = await renderDialog();

  await pressButton('Retire');

  expect(server.getLastBody('POST /commands')).toEqual({
    ...TARGET,
    type: 'retire',
    force: false,
    request_id: expect.any(String),
  });
});

it('retires a lost tablet at once, as lost', async () => {
  const { server } = await renderDialog();

  await pressControl('switch', 'Lost or stolen');
  await pressButton('Retire now');

  expect(server.getLastBody('POST /commands')).toMatchObject({
    force: true,
    is_lost: true,
  });
});

it('retires a broken tablet at once without marking it lost', async () => {
  const { server } = await renderDialog();

  await pressControl('switch', 'Do not wait');
  await pressButton('Retire now');

  expect(server.getLastBody('POST /commands')).toMatchObject({ force: true });
  expect(server.getLastBody('POST /commands')).not.toHaveProperty('is_lost');
});

it.each([
  [12, /^Each tablet is signed out, so it retires now/],
  [1, /^1 tablet is signed out and will retire now/],
])(
  'says that %d signed-out tablets do not wait for a check-in',
  async (signedOutCount, expectedText) => {
    await renderDialog({ signed_out_count: signedOutCount });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('reports retired and queued devices separately', async () => {
  const { server } = await renderDialog({ signed_out_count: 2 });
  server.setResponse('POST /commands', { created_count: 12, retired_count: 2 });

  await pressButton('Retire');

  expect(
    screen.getByText('2 devices retired. Retiring 10 devices'),
  ).toBeOnTheScreen();
});

describe('after a lost response', () => {
  async function loseResponse() {
    const tablet = await renderDialog({
      downloaded_credentials: [{ type: 'wifi', subject: 'Warehouse' }],
    });
    tablet.server.setFault('POST /commands', 'lost_response', 1);
    tablet.server.setResponse(PREVIEW_ROUTE, { ...PREVIEW, device_count: 0 });
    await pressControl('switch', 'Lost or stolen');
    await pressButton('Retire now');
    return tablet;
  }

  it('still lists the credentials to rotate', async () => {
    await loseResponse();

    expect(screen.getByText('Wi-Fi profile: Warehouse')).toBeOnTheScreen();
  });

  it('repeats the same request on Retry', async () => {
    const { server } = await loseResponse();

    await pressButton('Retry');

    const [firstRequest, secondRequest] = server.getRequests('POST /commands');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
    expect(screen.getByText('12 devices retired')).toBeOnTheScreen();
  });
});

it('cannot be confirmed without the preview', async () => {
  await renderDialogWithFailedPreview();

  expect(screen.getByRole('button', { name: 'Retire' })).toBeDisabled();
});

it('can be confirmed once a retry loads the preview', async () => {
  await renderDialogWithFailedPreview();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Retire' })).toBeEnabled();
});
