import type { DeviceTarget } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { LIVE_INTERVAL_MS } from '../../../../src/queries/useLiveQuery';
import { TargetedComposer } from '../../../../src/screens/console/compose/TargetedComposer';
import { actAndFlush } from '../../../support/actAndFlush';
import { generateId } from '../../../support/builders';
import { buildSentMessage } from '../../../support/consoleBuilders';
import { createTablet } from '../../../support/createTablet';
import { pressButton } from '../../../support/interactions';
import { renderComponent } from '../../../support/renderComponent';
import { DRAFT, setRecipients } from './composeSupport';

jest.useFakeTimers();

const VAN_1 = { id: generateId(), name: 'Van 1' };
const VAN_2 = { id: generateId(), name: 'Van 2' };

async function openDraft(target: DeviceTarget, deviceCount: number) {
  const tablet = await createTablet({ session: 'admin' });
  setRecipients(tablet.server, { device_count: deviceCount });
  tablet.server.setResponse('POST /messages', buildSentMessage());
  await renderComponent(
    <TargetedComposer target={target} draft={DRAFT} />,
    tablet,
  );
  return tablet.server;
}

it('sends its draft to one device without asking', async () => {
  const server = await openDraft({ device_ids: [VAN_1.id] }, 1);

  await pressButton('Send message');

  expect(server.getLastBody('POST /messages')).toMatchObject({
    ...DRAFT,
    priority: 'normal',
    device_ids: [VAN_1.id],
  });
});

it('returns to the previous screen after sending', async () => {
  await openDraft({ device_ids: [VAN_1.id] }, 1);

  await pressButton('Send message');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

it('sends a filter with its exclusions and the confirmed count', async () => {
  const target = { filter: { model: 'ET40' }, excluded_device_ids: [VAN_2.id] };
  const server = await openDraft(
    { ...target, expected_device_count: 120 },
    119,
  );
  await pressButton('Send message');

  await pressButton('Send');

  expect(server.getLastBody('POST /messages')).toMatchObject({
    ...target,
    expected_device_count: 119,
  });
});

describe('when a recipient is retired', () => {
  async function retireRecipient() {
    const server = await openDraft({ device_ids: [VAN_1.id, VAN_2.id] }, 2);
    server.setHandler('POST /devices/target-preview', ({ body }) => ({
      device_count: 1,
      device_names: [VAN_1.name],
      retired_devices: body.device_ids.includes(VAN_2.id) ? [VAN_2] : [],
    }));
    return server;
  }

  async function waitForRefetch() {
    await actAndFlush(() => jest.advanceTimersByTime(LIVE_INTERVAL_MS));
    await actAndFlush();
  }

  it('names it', async () => {
    await retireRecipient();

    await waitForRefetch();

    expect(screen.getByText(/^Van 2 was retired/)).toBeOnTheScreen();
  });

  it('sends without it', async () => {
    const server = await retireRecipient();
    await waitForRefetch();

    await pressButton('Send message');

    expect(server.getLastBody('POST /messages')).toMatchObject({
      device_ids: [VAN_1.id],
    });
  });

  it('names it before sending when the form has not shown it yet', async () => {
    const server = await retireRecipient();

    await pressButton('Send message');

    expect(screen.getByText(/^Van 2 was retired/)).toBeOnTheScreen();
    expect(server.getRequests('POST /messages')).toEqual([]);
  });
});
