import { rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import tileset from '../../mobile/assets/tileset.json';
import { TILE_SIZE_POINTS } from '../../mobile/src/native/map/mercator';
import { renderWorldMap } from './renderWorldMap';
import { MOBILE_DIRECTORY, writeMobileFile } from './writeMobileFile';

const TILE_DIRECTORY = 'assets/bundled/tiles';
const { maxZoom, tileSizePixels } = tileset;

async function writeZoomLevel(zoom: number): Promise<void> {
  const tilesPerSide = 2 ** zoom;
  const svg = renderWorldMap(
    tilesPerSide * TILE_SIZE_POINTS,
    tilesPerSide * tileSizePixels,
  );
  const world = await sharp(Buffer.from(svg))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  let byteCount = 0;
  for (let x = 0; x < tilesPerSide; x++) {
    for (let y = 0; y < tilesPerSide; y++) {
      const tile = await sharp(world.data, { raw: world.info })
        .extract({
          left: x * tileSizePixels,
          top: y * tileSizePixels,
          width: tileSizePixels,
          height: tileSizePixels,
        })
        .png({ colors: 16, dither: 0, compressionLevel: 9 })
        .toBuffer();
      await writeMobileFile(`${TILE_DIRECTORY}/${zoom}/${x}/${y}.png`, tile);
      byteCount += tile.length;
    }
  }
  console.log(`Zoom ${zoom}: ${tilesPerSide ** 2} tiles, ${byteCount} bytes`);
}

await rm(path.join(MOBILE_DIRECTORY, TILE_DIRECTORY), {
  recursive: true,
  force: true,
});
for (let zoom = 0; zoom <= maxZoom; zoom++) {
  await writeZoomLevel(zoom);
}
