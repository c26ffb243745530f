import { screen } from '@testing-library/react-native';
import RNFS from 'react-native-fs';
import { LocationMap } from '../../../src/native/map/LocationMap.ios';
import { BERLIN, renderMap } from './renderMap';

jest.mock('react-native-fs', () => ({
  MainBundlePath: '/My Apps/Tabard.app',
  exists: jest.fn(async () => true),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  UrlTile: 'UrlTile',
}));

function getTileProps() {
  return screen.UNSAFE_getByType('UrlTile').props;
}

describe('on iPadOS', () => {
  it('reads tiles from the app bundle', async () => {
    await renderMap(<LocationMap {...BERLIN} />);

    expect(getTileProps()).toMatchObject({
      urlTemplate: 'file:///My%20Apps/Tabard.app/tiles/{z}/{x}/{y}.png',
      tileSize: 512,
    });
  });

  it('scales tiles up above the highest bundled zoom level', async () => {
    await renderMap(<LocationMap {...BERLIN} />);

    expect(getTileProps().maximumNativeZ).toBe(5);
  });

  it("replaces Apple's map content", async () => {
    await renderMap(<LocationMap {...BERLIN} />);

    expect(getTileProps().shouldReplaceMapContent).toBe(true);
  });

  it('centres the map on the location', async () => {
    await renderMap(<LocationMap {...BERLIN} />);

    expect(screen.UNSAFE_getByType('MapView').props.region).toMatchObject({
      latitude: 52.52,
      longitude: 13.405,
    });
  });

  it('renders nothing without bundled tiles', async () => {
    RNFS.exists.mockResolvedValueOnce(false);

    await renderMap(<LocationMap {...BERLIN} />);

    expect(screen.toJSON()).toBeNull();
  });
});
