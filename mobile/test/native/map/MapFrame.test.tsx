import { screen } from '@testing-library/react-native';
import { MapFrame } from '../../../src/native/map/MapFrame';
import { renderMap } from './renderMap';

it.each([
  [24.2, 'Within 25 m'],
  [2500, 'Within 2.5 km'],
])('states an accuracy of %d m as %p', async (accuracyMeters, expectedText) => {
  await renderMap(
    <MapFrame accuracyMeters={accuracyMeters} metersPerPoint={5} />,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('draws the accuracy circle to scale', async () => {
  await renderMap(<MapFrame accuracyMeters={200} metersPerPoint={5} />);

  expect(screen.getByTestId('accuracy-circle')).toHaveStyle({
    width: 80,
    height: 80,
  });
});

it('credits the source of the tiles', async () => {
  await renderMap(<MapFrame accuracyMeters={25} metersPerPoint={5} />);

  expect(screen.getByText('Natural Earth')).toBeOnTheScreen();
});
