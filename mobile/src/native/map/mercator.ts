export const TILE_SIZE_POINTS = 256;

const EQUATOR_METERS = 40_075_017;
// Web Mercator is square at this latitude and undefined at the poles.
const MAX_LATITUDE = 85.0511;

interface Viewport {
  latitude: number;
  longitude: number;
  zoom: number;
  width: number;
  height: number;
}

interface PositionedTile {
  /** Relative to the tile directory. */
  path: string;
  left: number;
  top: number;
}

function convertToLatitudeRadians(latitude: number): number {
  const clampedLatitude = Math.max(
    -MAX_LATITUDE,
    Math.min(MAX_LATITUDE, latitude),
  );
  return (clampedLatitude * Math.PI) / 180;
}

function listTileIndexes(startPoints: number, lengthPoints: number): number[] {
  const firstIndex = Math.floor(startPoints / TILE_SIZE_POINTS);
  const endIndex = Math.ceil((startPoints + lengthPoints) / TILE_SIZE_POINTS);
  return Array.from(
    { length: endIndex - firstIndex },
    (_, offset) => firstIndex + offset,
  );
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  const worldSizePoints = TILE_SIZE_POINTS * 2 ** zoom;
  return (
    (EQUATOR_METERS * Math.cos(convertToLatitudeRadians(latitude))) /
    worldSizePoints
  );
}

export function convertToLatitudeDegrees(meters: number): number {
  return (meters / EQUATOR_METERS) * 360;
}

/** Returns the tiles that cover a viewport centred on its coordinates. */
export function listVisibleTiles({
  latitude,
  longitude,
  zoom,
  width,
  height,
}: Viewport): PositionedTile[] {
  const tilesPerSide = 2 ** zoom;
  const worldSize = tilesPerSide * TILE_SIZE_POINTS;
  const mercatorY = Math.asinh(Math.tan(convertToLatitudeRadians(latitude)));
  const originX = Math.round(worldSize * (0.5 + longitude / 360) - width / 2);
  const originY = Math.round(
    worldSize * (0.5 - mercatorY / (2 * Math.PI)) - height / 2,
  );

  return listTileIndexes(originY, height)
    .filter(row => row >= 0 && row < tilesPerSide)
    .flatMap(row =>
      listTileIndexes(originX, width).map(column => ({
        // Columns wrap at the antimeridian.
        path: `${zoom}/${(column + tilesPerSide) % tilesPerSide}/${row}.png`,
        left: column * TILE_SIZE_POINTS - originX,
        top: row * TILE_SIZE_POINTS - originY,
      })),
    );
}
