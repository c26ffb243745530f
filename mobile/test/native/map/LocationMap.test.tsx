import { screen } from '@testing-library/react-native';
import RNFS from 'react-native-fs';
import { LocationMap } from '../../../src/native/map/LocationMap.ios';
import { BERLIN, renderMap } from './renderMap';

jest.mock('react-native-fs', () => ({
  MainBundlePath: '/Tabard.app',
  exists: jest.fn(async () => true),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  LocalTile: 'LocalTile',
}));

describe('on iPadOS', () => {
  it('reads tiles from the app bundle', async () => {
    await renderMap(<LocationMap {...BERLIN} />);

    expect(screen.UNSAFE_getByType('LocalTile').props).toEqual({
      pathTemplate: '/Tabard.app/tiles/{z}/{x}/{y}.png',
      tileSize: 512,
    });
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
