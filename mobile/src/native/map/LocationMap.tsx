import type { ReactNode } from 'react';
import type { LocationMapProps } from '../../services/LocationMap';
import { TileMap } from './TileMap';

/** For Android, where react-native-maps is not linked and throws on import. */
export function LocationMap(props: LocationMapProps): ReactNode {
  return <TileMap {...props} tileDirectoryUri="asset:/tiles" />;
}
