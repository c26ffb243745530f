import { screen } from '@testing-library/react-native';
import { OpenInMapsRow } from '../../../src/components/map/OpenInMapsRow';
import { setPlatform } from '../../native/setPlatform';
import { pressButton } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

function renderRow() {
  return renderComponent(
    <OpenInMapsRow latitude={51.48} longitude={1e-7} label="R&D (spare)" />,
  );
}

it.each([
  ['ios', 'https://maps.apple.com/?ll=51.480000,0.000000&q=R%26D%20spare'],
  ['android', 'geo:0,0?q=51.480000,0.000000(R%26D%20spare)'],
] as const)('opens the point on %s', async (platform, expectedUrl) => {
  const { services } = await renderRow();
  setPlatform(platform);

  await pressButton('Open in Maps');

  expect(services.urlOpener.openedUrls).toEqual([expectedUrl]);
});

it('says so when no app opens the link', async () => {
  const { services } = await renderRow();
  services.urlOpener.hasHandlerApp = false;

  await pressButton('Open in Maps');

  expect(screen.getByText('No maps app is installed.')).toBeOnTheScreen();
});
