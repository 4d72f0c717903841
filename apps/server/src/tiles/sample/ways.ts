import { coastAt, ring, steps, SUMMIT, type Spot } from './island';

export interface Way {
  readonly name: string;
  readonly kind:
    'primary' | 'secondary' | 'residential' | 'footway' | 'path' | 'ferry';
  readonly spots: readonly Spot[];
  readonly structure?: 'bridge' | 'tunnel';
  /** Further OpenStreetMap tags. */
  readonly tags?: Readonly<Record<string, string>>;
}

const ROW_NAMES = [
  'Quay',
  'Net',
  'High',
  'Cooper',
  'Chapel',
  'School',
  'Orchard',
  'Mill',
  'Market',
  'Well',
  'Meadow',
];
const COLUMN_NAMES = [
  'Gull',
  'Tern',
  'Heron',
  'Plover',
  'Curlew',
  'Willow',
  'Alder',
  'Rowan',
  'Hazel',
  'Birch',
  'Maple',
  'Linden',
];
const BRIDGED_ROWS = [-600, 120];
/** This lane runs north only. */
const ONE_WAY_COLUMN = -540;

export const ROWS = steps(11).map((i) => -840 + 120 * i);
export const COLUMNS = [
  -820, -680, -540, -400, -260, -120, 120, 260, 400, 540, 680, 820,
];
export const PARK = { west: 260, east: 680, south: -360, north: 0 };

export const inPark = ([east, north]: Spot) =>
  east > PARK.west &&
  east < PARK.east &&
  north > PARK.south &&
  north < PARK.north;

/** Splits a line at the legs that `isGap` picks by their middle. */
function without(spots: Spot[], isGap: (middle: Spot) => boolean): Spot[][] {
  const runs: Spot[][] = [[spots[0]!]];
  spots.slice(1).forEach((to, i) => {
    const from = spots[i]!;
    if (isGap([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2])) runs.push([]);
    runs.at(-1)!.push(to);
  });
  return runs.filter((run) => run.length > 1);
}

const way = (
  name: string,
  kind: Way['kind'],
  spots: Spot[],
  more?: Pick<Way, 'structure' | 'tags'>,
): Way => ({ name, kind, spots, ...more });

const coastRoad = ring(160, (angle) => coastAt(angle, 0.88));

/** Runs on from a spot to the nearest bend of the coast road. */
function toCoast(from: Spot, toward: Spot): Spot[] {
  const gaps = coastRoad.map(([east, north]) =>
    Math.hypot(east - toward[0], north - toward[1]),
  );
  const to = coastRoad[gaps.indexOf(Math.min(...gaps))]!;
  const between = steps(7).map((i): Spot => {
    const share = (i + 1) / 8;
    return [
      from[0] + (to[0] - from[0]) * share,
      from[1] + (to[1] - from[1]) * share,
    ];
  });
  return [from, ...between, to];
}

const rows = ROWS.flatMap((north, i) => {
  const name = `${ROW_NAMES[i]} Street`;
  const bridged = BRIDGED_ROWS.includes(north);
  const kind = bridged ? 'secondary' : 'residential';
  const spots = COLUMNS.map((east): Spot => [east, north]);
  const banks = without(
    spots,
    (middle) => middle[0] === 0 || inPark(middle),
  ).map((run) => way(name, kind, run));
  const bridge = way(`${ROW_NAMES[i]} Bridge`, kind, spots.slice(5, 7), {
    structure: 'bridge',
  });
  return bridged ? [...banks, bridge] : banks;
});

const columns = COLUMNS.flatMap((east, i) =>
  without(
    ROWS.map((north): Spot => [east, north]),
    inPark,
  ).map((run) =>
    way(`${COLUMN_NAMES[i]} Lane`, 'residential', run, {
      tags: east === ONE_WAY_COLUMN ? { oneway: 'yes' } : {},
    }),
  ),
);

const parkLoop = ring(24, (angle) => [
  470 + 150 * Math.cos(angle),
  -180 + 125 * Math.sin(angle),
]);
const zigzags = steps(7).map((i): Spot => [
  890 + 50 * i + (i % 2 ? 70 : -50),
  400 + 36 * i + (i % 2 ? -70 : 70),
]);

const westRoad = toCoast([-820, 120], [-2300, 200]);

/** Runs under Meadow Street, 5 m north of its middle, then through the hill. */
const tunnel: Spot[] = [
  [260, 360],
  ...[400, 540, 680].map((east): Spot => [east, 365]),
  ...toCoast([820, 365], [2300, 200]),
];

/** Every road and path. Ways join where they share a spot. */
export const WAYS: readonly Way[] = [
  way('Coast Road', 'primary', coastRoad),
  ...rows,
  ...columns,
  way('West Road', 'secondary', westRoad.slice(0, 4)),
  way('Gorge Bridge', 'secondary', westRoad.slice(3, 6), {
    structure: 'bridge',
  }),
  way('West Road', 'secondary', westRoad.slice(5)),
  way('Hill Tunnel', 'secondary', tunnel, { structure: 'tunnel' }),
  way(
    'River Ferry',
    'ferry',
    [
      [-120, -240],
      [120, -240],
    ],
    { tags: { foot: 'yes', bicycle: 'yes' } },
  ),
  way('East Road', 'secondary', toCoast([820, -600], [1800, -900])),
  way('Harbour Road', 'secondary', toCoast([-400, -840], [-450, -1500])),
  way('North Road', 'secondary', toCoast([-400, 360], [-500, 1500])),
  way('Park Loop', 'footway', parkLoop),
  way('West Gate', 'footway', [[260, -240], parkLoop[12]!]),
  way('East Gate', 'footway', [[680, -120], parkLoop[0]!]),
  way('Summit Path', 'footway', [[820, 360], ...zigzags, SUMMIT]),
  way('Ridge Path', 'footway', toCoast(SUMMIT, [2200, 500])),
  way('Goat Trail', 'path', [[820, 0], [1150, 250], SUMMIT], {
    tags: { sac_scale: 'mountain_hiking' },
  }),
  way('Crag Climb', 'path', [[820, 0], SUMMIT], {
    tags: { sac_scale: 'alpine_hiking' },
  }),
];
