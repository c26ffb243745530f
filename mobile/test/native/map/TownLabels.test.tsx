import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { MAP_HEIGHT } from '../../../src/native/map/MapFrame';
import { TownLabels } from '../../../src/native/map/TownLabels';
import { renderMap } from './renderMap';

const LEEDS = { latitude: 53.8, longitude: -1.55 };
const MAP_WIDTH = 400;

async function renderTowns(coordinates, width = MAP_WIDTH) {
  await renderMap(<TownLabels {...coordinates} />);
  fireEvent(screen.getByTestId('town-layer'), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

function getTownPosition(name) {
  return StyleSheet.flatten(screen.getByTestId(`town-${name}`).props.style);
}

it('names the nearby towns and no distant one', async () => {
  await renderTowns(LEEDS);

  expect(screen.getByText('Leeds')).toBeOnTheScreen();
  expect(screen.queryByText('London')).not.toBeOnTheScreen();
});

it('draws York to the north-east of Leeds', async () => {
  await renderTowns(LEEDS);

  expect(getTownPosition('York').left).toBeGreaterThan(MAP_WIDTH / 2);
  expect(getTownPosition('York').top).toBeLessThan(MAP_HEIGHT / 2);
});

it('omits a town whose name the edge would cut', async () => {
  await renderTowns(LEEDS, 180);

  expect(screen.queryByText('York')).not.toBeOnTheScreen();
});

it('finds a town across the antimeridian', async () => {
  await renderTowns({ latitude: -16.5, longitude: -179.9 });

  expect(getTownPosition('Labasa').left).toBeLessThan(MAP_WIDTH / 2);
});
