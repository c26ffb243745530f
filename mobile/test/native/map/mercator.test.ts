import {
  getMetersPerPoint,
  listVisibleTiles,
} from '../../../src/native/map/mercator';

const VIEWPORT = { latitude: 0, longitude: 0, zoom: 4, width: 2, height: 2 };

function listTilePaths(overrides) {
  const viewport = { ...VIEWPORT, ...overrides };
  return listVisibleTiles(viewport, viewport.zoom).map(tile => tile.path);
}

it.each([
  ['Berlin', '10/550/335.png', 52.52, 13.405],
  ['Sydney', '10/942/614.png', -33.8688, 151.2093],
  ['San Francisco', '10/163/395.png', 37.7749, -122.4194],
])('finds %s on tile %s', (_city, expectedPath, latitude, longitude) => {
  expect(listTilePaths({ latitude, longitude, zoom: 10 })).toEqual([
    expectedPath,
  ]);
});

it('puts the coordinates at the centre of the viewport', () => {
  const tiles = listVisibleTiles({ ...VIEWPORT, width: 300, height: 200 }, 4);

  expect(tiles).toMatchObject([
    { path: '4/7/7.png', left: -106, top: -156 },
    { path: '4/8/7.png', left: 150, top: -156 },
    { path: '4/7/8.png', left: -106, top: 100 },
    { path: '4/8/8.png', left: 150, top: 100 },
  ]);
});

it('enlarges the tiles of a lower zoom level', () => {
  const [tile] = listVisibleTiles(VIEWPORT, 2);

  expect(tile).toEqual({
    path: '2/1/1.png',
    left: -1023,
    top: -1023,
    size: 1024,
  });
});

it.each([180, -180])('wraps columns at longitude %i', longitude => {
  expect(listTilePaths({ latitude: -17, longitude })).toEqual([
    '4/15/8.png',
    '4/0/8.png',
  ]);
});

it.each([
  [90, '4/8/0.png'],
  [-90, '4/8/15.png'],
])('lists no row beyond the pole at latitude %i', (latitude, expectedPath) => {
  expect(listTilePaths({ latitude, longitude: 10 })).toEqual([expectedPath]);
});

it.each([
  [0, 156_543],
  [60, 78_272],
])(
  'scales zoom level 0 at latitude %i to %i m per point',
  (latitude, expectedMeters) => {
    expect(getMetersPerPoint(latitude, 0)).toBeCloseTo(expectedMeters, 0);
  },
);
