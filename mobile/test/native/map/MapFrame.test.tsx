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

  expect(
    screen.getByLabelText(expectedText, { exact: false }),
  ).toBeOnTheScreen();
});

it('draws the accuracy circle to scale', async () => {
  await renderMap(<MapFrame accuracyMeters={200} metersPerPoint={5} />);

  expect(screen.getByTestId('accuracy-circle')).toHaveStyle({
    width: 80,
    height: 80,
  });
});

it.each([
  [400, '20 km', 50],
  [250, '10 km', 40],
  [100, '5 km', 50],
])(
  'at %i m per point, draws a scale of %s',
  async (metersPerPoint, expectedLabel, expectedWidth) => {
    await renderMap(
      <MapFrame accuracyMeters={25} metersPerPoint={metersPerPoint} />,
    );

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByTestId('scale-bar')).toHaveStyle({
      width: expectedWidth,
    });
  },
);

it('credits the sources of the tiles and towns', async () => {
  await renderMap(<MapFrame accuracyMeters={25} metersPerPoint={5} />);

  expect(screen.getByText(/Natural Earth.*GeoNames/)).toBeOnTheScreen();
});
