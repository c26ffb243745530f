const TILE_SIZE_POINTS = 256;

const EQUATOR_METERS = 40_075_017;
// Web Mercator is square at this latitude and undefined at the poles.
const MAX_LATITUDE = 85.0511;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** In points, from the north-west corner of the world. */
export interface WorldPosition {
  x: number;
  y: number;
}

interface Viewport extends Coordinates {
  zoom: number;
  width: number;
  height: number;
}

interface PositionedTile {
  /** Relative to the tile directory. */
  path: string;
  left: number;
  top: number;
  size: number;
}

function convertToLatitudeRadians(latitude: number): number {
  const clampedLatitude = Math.max(
    -MAX_LATITUDE,
    Math.min(MAX_LATITUDE, latitude),
  );
  return (clampedLatitude * Math.PI) / 180;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function projectCoordinates(
  { latitude, longitude }: Coordinates,
  zoom: number,
): WorldPosition {
  const mercatorY = Math.asinh(Math.tan(convertToLatitudeRadians(latitude)));
  return {
    x: Math.round(getWorldSize(zoom) * (0.5 + longitude / 360)),
    y: Math.round(getWorldSize(zoom) * (0.5 - mercatorY / (2 * Math.PI))),
  };
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  return (
    (EQUATOR_METERS * Math.cos(convertToLatitudeRadians(latitude))) /
    getWorldSize(zoom)
  );
}

export function convertToLatitudeDegrees(meters: number): number {
  return (meters / EQUATOR_METERS) * 360;
}

function listTileIndexes(
  start: number,
  length: number,
  tileSize: number,
): number[] {
  const firstIndex = Math.floor(start / tileSize);
  const endIndex = Math.ceil((start + length) / tileSize);
  return Array.from(
    { length: endIndex - firstIndex },
    (_, offset) => firstIndex + offset,
  );
}

/** Returns the tiles of `tileZoom` that cover a viewport centred on its coordinates, scaled to its zoom. */
export function listVisibleTiles(
  viewport: Viewport,
  tileZoom: number,
): PositionedTile[] {
  const { zoom, width, height } = viewport;
  const tilesPerSide = 2 ** tileZoom;
  const size = getWorldSize(zoom) / tilesPerSide;
  const center = projectCoordinates(viewport, zoom);
  const originX = Math.round(center.x - width / 2);
  const originY = Math.round(center.y - height / 2);

  return listTileIndexes(originY, height, size)
    .filter(row => row >= 0 && row < tilesPerSide)
    .flatMap(row =>
      listTileIndexes(originX, width, size).map(column => ({
        // Columns wrap at the antimeridian.
        path: `${tileZoom}/${(column + tilesPerSide) % tilesPerSide}/${row}.png`,
        left: column * size - originX,
        top: row * size - originY,
        size,
      })),
    );
}
