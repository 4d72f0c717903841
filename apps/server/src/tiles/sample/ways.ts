import { coastAt, ring, steps, SUMMIT, type Spot } from './island';

export interface Way {
  readonly name: string;
  readonly highway: 'primary' | 'secondary' | 'residential' | 'footway';
  readonly spots: readonly Spot[];
  readonly bridge?: boolean;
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

const way = (name: string, highway: Way['highway'], spots: Spot[]): Way => ({
  name,
  highway,
  spots,
});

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
  const highway = bridged ? 'secondary' : 'residential';
  const spots = COLUMNS.map((east): Spot => [east, north]);
  const banks = without(
    spots,
    (middle) => middle[0] === 0 || inPark(middle),
  ).map((run) => way(name, highway, run));
  const bridge = {
    ...way(`${ROW_NAMES[i]} Bridge`, highway, spots.slice(5, 7)),
    bridge: true,
  };
  return bridged ? [...banks, bridge] : banks;
});

const columns = COLUMNS.flatMap((east, i) =>
  without(
    ROWS.map((north): Spot => [east, north]),
    inPark,
  ).map((run) => way(`${COLUMN_NAMES[i]} Lane`, 'residential', run)),
);

const parkLoop = ring(24, (angle) => [
  470 + 150 * Math.cos(angle),
  -180 + 125 * Math.sin(angle),
]);
const zigzags = steps(7).map((i): Spot => [
  890 + 50 * i + (i % 2 ? 70 : -50),
  400 + 36 * i + (i % 2 ? -70 : 70),
]);

/** Every road and path. Ways join where they share a spot. */
export const WAYS: readonly Way[] = [
  way('Coast Road', 'primary', coastRoad),
  ...rows,
  ...columns,
  way('West Road', 'secondary', toCoast([-820, 120], [-2300, 200])),
  way('East Road', 'secondary', toCoast([820, -600], [1800, -900])),
  way('Harbour Road', 'secondary', toCoast([-400, -840], [-450, -1500])),
  way('North Road', 'secondary', toCoast([-400, 360], [-500, 1500])),
  way('Park Loop', 'footway', parkLoop),
  way('West Gate', 'footway', [[260, -240], parkLoop[12]!]),
  way('East Gate', 'footway', [[680, -120], parkLoop[0]!]),
  way('Summit Path', 'footway', [[820, 360], ...zigzags, SUMMIT]),
  way('Ridge Path', 'footway', toCoast(SUMMIT, [2200, 500])),
];
