import { rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import tileset from '../../mobile/assets/tileset.json';
import { renderWorldMap } from './renderWorldMap';
import { selectTowns } from './selectTowns';
import { MOBILE_DIRECTORY, writeMobileFile } from './writeMobileFile';

const TILE_DIRECTORY = 'assets/bundled/tiles';
const { tileZoom, tileSizePixels } = tileset;

async function writeTiles(): Promise<void> {
  const tilesPerSide = 2 ** tileZoom;
  const worldSizePixels = tilesPerSide * tileSizePixels;
  const worldMap = renderWorldMap(worldSizePixels);
  let byteCount = 0;
  // One column at a time, because the whole world's pixels take 800 MB.
  for (let x = 0; x < tilesPerSide; x++) {
    const viewBox = [x * tileSizePixels, 0, tileSizePixels, worldSizePixels];
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}">${worldMap}</svg>`;
    const column = await sharp(Buffer.from(svg), { unlimited: true })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    for (let y = 0; y < tilesPerSide; y++) {
      const tile = await sharp(column.data, { raw: column.info })
        .extract({
          left: 0,
          top: y * tileSizePixels,
          width: tileSizePixels,
          height: tileSizePixels,
        })
        .png({ colors: 16, dither: 0, effort: 1, compressionLevel: 9 })
        .toBuffer();
      await writeMobileFile(
        `${TILE_DIRECTORY}/${tileZoom}/${x}/${y}.png`,
        tile,
      );
      byteCount += tile.length;
    }
  }
  console.log(`${tilesPerSide ** 2} tiles, ${byteCount} bytes`);
}

/** One array per field, which is half the size of one object per town. */
async function writeTowns(): Promise<void> {
  const towns = selectTowns();
  const json = JSON.stringify({
    names: towns.map(town => town.name),
    x: towns.map(town => town.x),
    y: towns.map(town => town.y),
  });
  await writeMobileFile('assets/towns.json', json);
  console.log(`${towns.length} towns, ${Buffer.byteLength(json)} bytes`);
}

await rm(path.join(MOBILE_DIRECTORY, TILE_DIRECTORY), {
  recursive: true,
  force: true,
});
await writeTiles();
await writeTowns();
