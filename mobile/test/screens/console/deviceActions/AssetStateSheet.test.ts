import { screen } from '@testing-library/react-native';
import { BulkAssetStateSheet } from '../../../../src/screens/console/deviceActions/AssetStateSheet';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderDeviceAction, TARGET } from './renderDeviceAction';

jest.useFakeTimers();

const ROUTE = 'POST /asset-state-changes';

async function markInRepair(changedCount: number) {
  const tablet = await renderDeviceAction(BulkAssetStateSheet);
  tablet.server.setResponse(ROUTE, {
    device_count: 12,
    changed_count: changedCount,
  });
  await pressControl('radio', /In repair/);
  await pressButton('Save');
  return tablet;
}

it('cannot be saved until a state is chosen', async () => {
  await renderDeviceAction(BulkAssetStateSheet);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('sends the chosen state with the target', async () => {
  const { server } = await markInRepair(12);

  expect(server.getLastBody(ROUTE)).toMatchObject({
    ...TARGET,
    asset_state: 'in_repair',
  });
});

it('saves the state that is checked when Retry is pressed', async () => {
  const { server } = await renderDeviceAction(BulkAssetStateSheet);
  server.setFault(ROUTE, 'timeout');
  await pressControl('radio', /Lost/);
  await pressButton('Save');
  await pressControl('radio', /In repair/);

  await pressButton('Retry');

  expect(server.getLastBody(ROUTE)).toMatchObject({ asset_state: 'in_repair' });
});

it.each([
  [5, '5 devices marked as in repair'],
  [0, 'Nothing needed to change'],
])('reports %d changed devices as "%s"', async (changedCount, expectedText) => {
  await markInRepair(changedCount);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
