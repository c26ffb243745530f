import { createRequire } from 'node:module';
import { geoArea, geoMercator, geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const COLORS = { sea: '#cfdbe8', land: '#f1f2f4', border: '#a3abb8' };

// Natural Earth 1:10m, which is in the public domain. An import would make tsc infer a type from 3.7 MB of JSON.
const atlas: Topology<{ countries: GeometryCollection }> = createRequire(
  import.meta.url,
)('world-atlas/countries-10m.json');

/** Returns the SVG elements of a square Web Mercator map that is `sizePixels` wide. */
export function renderWorldMap(sizePixels: number): string {
  const path = geoPath(
    geoMercator().fitSize([sizePixels, sizePixels], { type: 'Sphere' }),
  ).digits(1);
  const { countries } = atlas.objects;
  const landPaths = feature(atlas, countries)
    .features // Rounding reversed a ring of the Maldives, which d3 then reads as covering the sphere.
    .filter(country => geoArea(country) < 2 * Math.PI)
    .map(country => `<path d="${path(country)}"/>`);
  const borders = mesh(atlas, countries, (first, second) => first !== second);
  return `<rect width="${sizePixels}" height="${sizePixels}" fill="${COLORS.sea}"/>
    <g fill="${COLORS.land}">${landPaths.join('')}</g>
    <path d="${path(borders)}" fill="none" stroke="${COLORS.border}" stroke-width="0.6" stroke-linejoin="round"/>`;
}
