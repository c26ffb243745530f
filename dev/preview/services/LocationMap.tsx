import { TileMap } from '@tabard/mobile/src/native/map/TileMap';
import type { LocationMapProps } from '@tabard/mobile/src/services/LocationMap';
import type { ReactElement } from 'react';

/** Vite serves the app's bundled assets, which hold the tiles, as its public directory. */
export function LocationMap(props: LocationMapProps): ReactElement {
  return <TileMap {...props} tileDirectoryUri="/tiles" />;
}
