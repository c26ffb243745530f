import { createRequire } from 'node:module';
import { geoMercator, geoPath, type GeoPath } from 'd3-geo';
import type { Feature, Geometry, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type CountryProperties = { name: string };
type Country = Feature<Geometry, CountryProperties>;

interface Label {
  text: string;
  x: number;
  y: number;
  width: number;
  landArea: number;
}

const COLORS = {
  sea: '#d5dae1',
  land: '#f1f2f4',
  border: '#b4bbc6',
  label: '#5b6370',
};
const FONT_SIZE = 10;
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;

// Natural Earth 1:50m, which is in the public domain. An import would make tsc infer a type from 750 KB of JSON.
const atlas: Topology<{ countries: GeometryCollection<CountryProperties> }> =
  createRequire(import.meta.url)('world-atlas/countries-50m.json');
const countries = feature(atlas, atlas.objects.countries);
const borders = mesh(atlas, atlas.objects.countries);

/** Overseas territories would pull the centroid of the whole country into the sea. */
function getMainland({ geometry }: Country, path: GeoPath): Geometry {
  if (geometry.type !== 'MultiPolygon') {
    return geometry;
  }
  return geometry.coordinates
    .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
    .reduce((largest, polygon) =>
      path.area(polygon) > path.area(largest) ? polygon : largest,
    );
}

function createLabel(country: Country, path: GeoPath): Label {
  const mainland = getMainland(country, path);
  const [x, y] = path.centroid(mainland);
  const text = country.properties.name;
  return {
    text,
    x,
    y,
    width: text.length * CHARACTER_WIDTH,
    landArea: path.area(mainland),
  };
}

function areOverlapping(first: Label, second: Label): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < 1.5 * FONT_SIZE
  );
}

/** Larger countries come first; a label is dropped when its country is too small for it. */
function selectLabels(path: GeoPath): Label[] {
  const candidates = countries.features
    .map(country => createLabel(country, path))
    .filter(label => label.landArea > 2 * label.width * FONT_SIZE)
    .toSorted((first, second) => second.landArea - first.landArea);
  const labels: Label[] = [];
  for (const candidate of candidates) {
    if (!labels.some(label => areOverlapping(label, candidate))) {
      labels.push(candidate);
    }
  }
  return labels;
}

/** Returns a square Web Mercator SVG. Text and line widths are relative to `sizePoints`. */
export function renderWorldMap(sizePoints: number, sizePixels: number): string {
  const path = geoPath(
    geoMercator().fitSize([sizePoints, sizePoints], { type: 'Sphere' }),
  );
  const labels = selectLabels(path).map(
    ({ text, x, y }) =>
      `<text x="${x}" y="${y}" dy="0.35em"><![CDATA[${text}]]></text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="0 0 ${sizePoints} ${sizePoints}" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${COLORS.sea}"/>
    <path d="${path(countries)}" fill="${COLORS.land}"/>
    <path d="${path(borders)}" fill="none" stroke="${COLORS.border}" stroke-width="0.6"/>
    <g font-family="Helvetica, Arial, sans-serif" font-size="${FONT_SIZE}" text-anchor="middle"
      fill="${COLORS.label}" stroke="${COLORS.land}" stroke-width="2" paint-order="stroke">${labels.join('')}</g>
  </svg>`;
}
