import type { Group } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { MoveToGroupDialog } from '../../../../src/screens/console/deviceActions/MoveToGroupDialog';
import { buildGroup, buildPolicy } from '../../../support/consoleBuilders';
import { pressButton } from '../../../support/interactions';
import { renderDeviceAction, TARGET } from './renderDeviceAction';

jest.useFakeTimers();

const ROUTE = 'POST /group-assignments';
const GROUP = buildGroup({
  name: 'Leeds',
  policies: [buildPolicy({ name: 'Leeds Wi-Fi' })],
});

function renderDialog(group: Group | null) {
  return renderDeviceAction(
    props => <MoveToGroupDialog {...props} group={group} />,
    server =>
      server.setResponse(ROUTE, { device_count: 12, changed_device_count: 5 }),
  );
}

it('names the policies that the group brings', async () => {
  await renderDialog(GROUP);

  expect(screen.getByText(/Leeds Wi-Fi/)).toBeOnTheScreen();
});

it('counts only the devices that changed', async () => {
  await renderDialog(GROUP);

  await pressButton('Move');

  expect(screen.getByText('5 devices moved to Leeds')).toBeOnTheScreen();
});

it('sends a null group_id to remove the group', async () => {
  const { server } = await renderDialog(null);

  await pressButton('Remove group');

  expect(server.getLastBody(ROUTE)).toMatchObject({
    ...TARGET,
    group_id: null,
  });
});
