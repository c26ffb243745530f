import { TOO_MANY_ASSETS_MESSAGE } from '@tabard/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildAsset,
  buildAssetSummary,
  buildPage,
} from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderDevicesTab } from '../deviceList/renderDevicesTab';

jest.useFakeTimers();

const FIRST_ASSET = buildAsset({ name: 'AS-1' });
const SECOND_ASSET = buildAsset({ name: 'AS-2' });
const UNLOADED_ASSET = buildAsset({ name: 'AS-3' });
const LOST_ASSET = buildAsset({ name: 'AS-4', asset_state: 'lost' });

async function openAssets(matchCount = 3) {
  const tablet = await renderDevicesTab(server => {
    server.setHandler('GET /assets', ({ query }) => {
      if (query.asset_state === 'lost') {
        return buildPage([LOST_ASSET]);
      }
      return query.cursor
        ? buildPage([UNLOADED_ASSET])
        : buildPage([FIRST_ASSET, SECOND_ASSET], 'page-2');
    });
    server.setResponse(
      'GET /assets/summary',
      buildAssetSummary({ never_enrolled: matchCount }),
    );
    server.setResponse('PATCH /assets', { changed_count: 1 });
  });
  await pressButton('Assets');
  return tablet.server;
}

async function startSelection(matchCount?: number) {
  const server = await openAssets(matchCount);
  await pressButton('Select assets');
  return server;
}

async function markInRepair() {
  await pressButton('Set state');
  await pressControl('radio', /until it is back/);
  await pressButton('Save');
}

it('starts with a long press on a row', async () => {
  await openAssets();

  await actAndFlush(() =>
    fireEvent(screen.getByRole('button', { name: /AS-2/ }), 'longPress'),
  );

  expect(screen.getByRole('checkbox', { name: /AS-2/ })).toBeChecked();
});

it('offers no change until an asset is selected', async () => {
  await startSelection();

  expect(screen.getByRole('button', { name: 'Set state' })).toBeDisabled();
});

it('sends the assets that were selected in different views', async () => {
  const server = await startSelection();
  await pressControl('checkbox', /AS-2/);
  await pressControl('radio', /^Lost/);
  await pressControl('checkbox', /AS-4/);

  await markInRepair();

  expect(server.getLastBody('PATCH /assets')).toMatchObject({
    asset_ids: [SECOND_ASSET.id, LOST_ASSET.id],
    asset_state: 'in_repair',
  });
});

it('names the selected assets before saving', async () => {
  await startSelection();
  await pressControl('checkbox', 'Select all 3');

  await pressButton('Set state');

  expect(screen.getByText('AS-1, AS-2, AS-3')).toBeOnTheScreen();
});

it('ends once the state is saved', async () => {
  await startSelection();
  await pressControl('checkbox', /AS-2/);

  await markInRepair();

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

describe('"Select all"', () => {
  it('includes unloaded assets, and leaves out a deselected one', async () => {
    const server = await startSelection();
    await pressControl('checkbox', 'Select all 3');
    await pressControl('checkbox', /AS-1/);

    await markInRepair();

    expect(server.getLastBody('PATCH /assets')).toMatchObject({
      asset_ids: [SECOND_ASSET.id, UNLOADED_ASSET.id],
    });
  });

  it('deselects the matches when it is pressed again', async () => {
    await startSelection();
    await pressControl('checkbox', 'Select all 3');

    await pressControl('checkbox', 'Select all 3');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('refuses more assets than one request can name', async () => {
    await startSelection(10_001);

    await pressControl('checkbox', 'Select all 10,001');

    expect(screen.getByText(TOO_MANY_ASSETS_MESSAGE)).toBeOnTheScreen();
  });
});

it('keeps a new selection when a save ends after its sheet was left', async () => {
  const server = await startSelection();
  const releaseResponses = server.holdResponses('PATCH /assets');
  await pressControl('checkbox', /AS-2/);
  await markInRepair();
  for (const label of ['Close', 'Leave', 'Cancel selection', 'Select assets']) {
    await pressButton(label);
  }
  await pressControl('checkbox', /AS-1/);

  await actAndFlush(releaseResponses);

  expect(screen.getByRole('checkbox', { name: /AS-1/ })).toBeChecked();
});
