import { TileMap } from '@tabard/mobile/src/native/map/TileMap';
import type { LocationMapProps } from '@tabard/mobile/src/services/LocationMap';
import type { ReactElement } from 'react';

// Vite serves the app's bundled assets as its public directory.
const TILE_SOURCE = { directoryUri: '/tiles', maxZoom: 4 };

export function LocationMap(props: LocationMapProps): ReactElement {
  return <TileMap {...props} tileSource={TILE_SOURCE} />;
}
