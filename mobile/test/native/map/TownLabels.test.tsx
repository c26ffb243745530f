import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TownLabels } from '../../../src/native/map/TownLabels';
import { renderMap } from './renderMap';

const LEEDS = { latitude: 53.8, longitude: -1.55 };

function getTownOffset(name) {
  return StyleSheet.flatten(screen.getByTestId(`town-${name}`).props.style);
}

it('names the nearby towns and no distant one', async () => {
  await renderMap(<TownLabels {...LEEDS} />);

  expect(screen.getByText('Leeds')).toBeOnTheScreen();
  expect(screen.queryByText('London')).not.toBeOnTheScreen();
});

it('draws York to the north-east of Leeds', async () => {
  await renderMap(<TownLabels {...LEEDS} />);

  const { left, top } = getTownOffset('York');

  expect([Math.sign(left), Math.sign(top)]).toEqual([1, -1]);
});

it('finds a town across the antimeridian', async () => {
  await renderMap(<TownLabels latitude={-16.5} longitude={-179.9} />);

  expect(getTownOffset('Labasa').left).toBeLessThan(0);
});
