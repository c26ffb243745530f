import type { RetirementPreview } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { RetireDialog } from '../../../../src/screens/console/deviceActions/RetireDialog';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderDeviceAction, TARGET } from './renderDeviceAction';

jest.useFakeTimers();

const PREVIEW_ROUTE = 'POST /devices/retirement-preview';
const PREVIEW: RetirementPreview = {
  device_count: 12,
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

it('asks with the number of devices that match now', async () => {
  await renderDialog({ device_count: 14 });

  expect(screen.getByText('Retire 14 devices?')).toBeOnTheScreen();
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
  });
});

it('forces the retirement of a lost tablet', async () => {
  const { server } = await renderDialog();

  await pressControl('switch', 'Lost or stolen');
  await pressButton('Retire now');

  expect(server.getLastBody('POST /commands')).toMatchObject({ force: true });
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
