import { fireEvent, screen } from '@testing-library/react-native';
// The extension selects the Android file, because Jest resolves `.ios` first.
import { LocationMap } from '../../../src/native/map/LocationMap.tsx';
import { TileMap } from '../../../src/native/map/TileMap';
import { BERLIN, renderMap } from './renderMap';

function setMapWidth(width) {
  fireEvent(screen.getByTestId('tile-layer'), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

function listTileUris() {
  return screen.getAllByTestId('tile').map(tile => tile.props.source.uri);
}

it('covers the measured width with tiles from the given directory', async () => {
  await renderMap(
    <TileMap {...BERLIN} longitude={-0.5} tileDirectoryUri="/tiles" />,
  );

  setMapWidth(280);

  expect(listTileUris()).toEqual(['/tiles/5/15/10.png', '/tiles/5/16/10.png']);
});

it('renders nothing when a tile is missing', async () => {
  await renderMap(<TileMap {...BERLIN} tileDirectoryUri="/tiles" />);
  setMapWidth(280);

  fireEvent(screen.getAllByTestId('tile')[0], 'error');

  expect(screen.toJSON()).toBeNull();
});

it("reads the APK's assets on Android", async () => {
  await renderMap(<LocationMap {...BERLIN} />);

  setMapWidth(280);

  expect(listTileUris()).toContain('asset:/tiles/5/17/10.png');
});
