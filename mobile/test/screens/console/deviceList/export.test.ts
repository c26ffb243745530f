import { screen } from '@testing-library/react-native';
import { StandInResponse } from '../../../fakes/standIn/http';
import { buildGroup, buildPage } from '../../../support/consoleBuilders';
import { fillField, pressButton } from '../../../support/interactions';
import { silenceWarnings } from '../../../support/silenceWarnings';
import {
  chooseFilter,
  getLastQuery,
  renderDevicesTab,
} from './renderDevicesTab';

jest.useFakeTimers({ now: new Date('2026-05-20T12:00:00Z') });

const EXPORT_ROUTE = 'GET /devices/export';

async function openExportSheet() {
  const tablet = await renderDevicesTab(server =>
    server.setResponse(
      EXPORT_ROUTE,
      new StandInResponse(200, 'Name', 'text/csv'),
    ),
  );
  await pressButton('Pending: 9');
  await pressButton('Export');
  return tablet;
}

async function exportTypedDate(digits: string) {
  await pressButton('Another date');
  await fillField('Date', digits);
  await pressButton('Export this date');
}

it('exports the current filter for today', async () => {
  const { server } = await openExportSheet();

  await pressButton(/Today/);

  expect(getLastQuery(server, EXPORT_ROUTE)).toEqual({
    compliance: 'pending',
    sort: 'name',
  });
});

it("names the current export with today's date", async () => {
  const { services } = await openExportSheet();

  await pressButton(/Today/);

  expect(services.fileDownloader.openedPaths).toEqual([
    '/downloads/devices-2026-05-20.csv',
  ]);
});

it('opens the file of a preset date in the viewer', async () => {
  const { services } = await openExportSheet();

  await pressButton(/End of last quarter/);

  expect(services.fileDownloader.openedPaths).toEqual([
    '/downloads/devices-2026-03-31.csv',
  ]);
});

it('exports a date that is typed as digits', async () => {
  const { server } = await openExportSheet();

  await exportTypedDate('20260214');

  expect(getLastQuery(server, EXPORT_ROUTE)).toMatchObject({
    as_of: '2026-02-14',
  });
});

it.each([
  ['20260230', 'Enter a date as YYYY-MM-DD'],
  ['202602', 'Enter a date as YYYY-MM-DD'],
  ['20260521', 'Enter today or an earlier date'],
])('refuses the typed date %s', async (digits, expectedMessage) => {
  await openExportSheet();

  await exportTypedDate(digits);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('allows one download at a time', async () => {
  const { server } = await openExportSheet();
  server.holdResponses(EXPORT_ROUTE);

  await pressButton(/Today/);

  expect(screen.getByRole('button', { name: /Yesterday/ })).toBeDisabled();
});

it('retries a failed download for the same date', async () => {
  const { server, services } = await openExportSheet();
  server.setFault(EXPORT_ROUTE, 500, 1);
  await pressButton(/Yesterday/);

  await pressButton('Retry');

  expect(services.fileDownloader.openedPaths).toEqual([
    '/downloads/devices-2026-05-19.csv',
  ]);
});

describe('when no app opens the file', () => {
  silenceWarnings();

  it('says what to do', async () => {
    const { services } = await openExportSheet();
    jest
      .spyOn(services.fileDownloader, 'openFile')
      .mockRejectedValue(new Error('No app associated with this mime type'));

    await pressButton(/Today/);

    expect(
      screen.getByText('Install a spreadsheet app to open this file.'),
    ).toBeOnTheScreen();
  });
});

it('warns when a filter has no history', async () => {
  await renderDevicesTab();
  await chooseFilter('Warning', 'Low storage');

  await pressButton('Export');

  expect(screen.getByText(/use today's values/)).toBeOnTheScreen();
});

it('does not warn about the group filter, which has history', async () => {
  const { server } = await renderDevicesTab();
  server.setResponse('GET /groups', buildPage([buildGroup({ name: 'Leeds' })]));
  await chooseFilter('Group', 'Leeds');

  await pressButton('Export');

  expect(screen.getByText('Another date')).toBeOnTheScreen();
  expect(screen.queryByText(/use today's values/)).toBeNull();
});
