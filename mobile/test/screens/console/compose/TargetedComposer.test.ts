import { screen } from '@testing-library/react-native';
import { buildSentMessage } from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { openDeviceDetail } from '../deviceDetail/openDeviceDetail';
import {
  chooseFilter,
  NONCOMPLIANT_DEVICE,
  renderDevicesTab,
} from '../deviceList/renderDevicesTab';
import { DRAFT, fillDraft } from './fillDraft';

jest.useFakeTimers();

describe('opened from a device', () => {
  async function openDraft() {
    const { server, device } = await openDeviceDetail();
    server.setResponse('POST /messages', buildSentMessage());
    await pressButton('Send message');
    await fillDraft();
    return { server, device };
  }

  it('sends to that device', async () => {
    const { server, device } = await openDraft();

    await pressButton('Send message');

    expect(server.getLastBody('POST /messages')).toMatchObject({
      ...DRAFT,
      priority: 'normal',
      device_ids: [device.id],
    });
  });

  it('returns to the device after sending', async () => {
    await openDraft();

    await pressButton('Send message');

    expect(
      screen.getByRole('button', { name: 'Retire device' }),
    ).toBeOnTheScreen();
  });
});

describe('opened from all matches of a filter except one', () => {
  async function openDraft() {
    const { server } = await renderDevicesTab();
    server.setResponse('POST /messages', buildSentMessage());
    await chooseFilter('Model', 'ET40');
    await pressButton('Select devices');
    await pressControl('checkbox', 'Select all 120');
    await pressControl('checkbox', /Van 14/);
    await pressButton('Manage');
    await pressButton('Send message');
    await fillDraft();
    return server;
  }

  it('confirms the count without the unchecked device', async () => {
    await openDraft();

    await pressButton('Send message');

    expect(screen.getByText('Send to 119 devices?')).toBeOnTheScreen();
  });

  it('sends the filter with the excluded id', async () => {
    const server = await openDraft();
    await pressButton('Send message');

    await pressButton('Send');

    expect(server.getLastBody('POST /messages')).toMatchObject({
      filter: { model: 'ET40' },
      excluded_device_ids: [NONCOMPLIANT_DEVICE.id],
    });
  });
});
