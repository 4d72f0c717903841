import type { Feature, Geometry } from 'geojson';
import {
  coastAt,
  MIDDLE,
  placeOf,
  ring,
  riverAt,
  steps,
  SUMMIT,
  type Spot,
} from './island';
import { RAILWAY, SIGHTS } from './sights';
import { COLUMNS, inPark, PARK, ROWS, WAYS } from './ways';

const CLASSES = {
  primary: 'primary',
  secondary: 'secondary',
  residential: 'minor',
  footway: 'path',
  path: 'path',
  ferry: 'ferry',
};

/** West, south, east and north. */
export const BOUNDS = [
  MIDDLE.lng - 0.04,
  MIDDLE.lat - 0.03,
  MIDDLE.lng + 0.04,
  MIDDLE.lat + 0.03,
] as const;

const position = (spot: Spot) => [placeOf(spot).lng, placeOf(spot).lat];
const feature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});
const point = (spot: Spot, properties: object) =>
  feature({ type: 'Point', coordinates: position(spot) }, properties);
const line = (spots: readonly Spot[], properties: object) =>
  feature({ type: 'LineString', coordinates: spots.map(position) }, properties);
const area = (rings: Spot[][], properties: object) =>
  feature(
    { type: 'Polygon', coordinates: rings.map((spots) => spots.map(position)) },
    properties,
  );
const box = (
  west: number,
  south: number,
  east: number,
  north: number,
): Spot[] => [
  [west, south],
  [(west + east) / 2, south],
  [east, south],
  [east, north],
  [(west + east) / 2, north],
  [west, north],
  [west, south],
];
const blob = ([east, north]: Spot, radius: number) =>
  ring(48, (angle) => {
    const reach =
      radius * (1 + 0.12 * Math.sin(3 * angle) + 0.06 * Math.cos(7 * angle));
    return [east + reach * Math.cos(angle), north + reach * Math.sin(angle)];
  });

/** Two rows of houses in each block, of sizes that vary without chance. */
const HOUSES = ROWS.slice(0, -1).flatMap((south, row) =>
  COLUMNS.slice(0, -1).flatMap((west, column) =>
    steps(west === -120 || inPark([west + 70, south + 60]) ? 0 : 8).map((i) => {
      const east = west + 16 + 28 * (i % 4);
      const north = south + (i < 4 ? 16 : 70);
      const vary = (7 * row + 13 * column + 5 * i) % 9;
      const [width, depth] = [16 + vary, 34 - vary];
      const number = 2 * (4 * column + (i % 4)) + (i < 4 ? 1 : 2);
      return {
        walls: area([box(east, north, east + width, north + depth)], {
          minzoom: 13,
        }),
        number: point([east + width / 2, north + depth / 2], {
          housenumber: String(number),
          minzoom: 14,
        }),
      };
    }),
  ),
);

/** The island in the OpenMapTiles schema. */
export function sampleLayers(): Record<string, Feature[]> {
  const river = steps(100).map((i) => riverAt(900 - 28 * i));
  const bank = (side: number) =>
    river.map(([east, north], i): Spot => [east + side * (6 + i / 5), north]);
  const streets = (extra: (name: string) => object) =>
    WAYS.map(({ name, kind, spots, structure }) =>
      line(spots, {
        class: CLASSES[kind],
        ...(structure && { brunnel: structure }),
        ...extra(name),
      }),
    );
  return {
    water: [
      area([box(-4400, -3900, 4400, 3900), ring(320, coastAt)], {
        class: 'ocean',
      }),
      area([[...bank(-1), ...bank(1).reverse(), bank(-1)[0]!]], {
        class: 'river',
      }),
      area([blob(river[0]!, 110)], { class: 'lake' }),
      area([blob([470, -180], 55)], { class: 'pond' }),
    ],
    waterway: [
      line(river.slice(0, 80), { class: 'river', name: 'River Example' }),
    ],
    landcover: [
      area(
        [
          ring(320, (angle) => coastAt(angle, 1.01)),
          ring(320, (angle) => coastAt(angle, 0.97)),
        ],
        { class: 'sand' },
      ),
      area([blob(SUMMIT, 330)], { class: 'wood' }),
      area([blob([-1350, -400], 320)], { class: 'wood' }),
      area([blob([-1050, 700], 280)], { class: 'farmland' }),
      area([box(PARK.west, PARK.south, PARK.east, PARK.north)], {
        class: 'grass',
        subclass: 'park',
      }),
    ],
    building: HOUSES.map(({ walls }) => walls),
    housenumber: HOUSES.map(({ number }) => number),
    transportation: [...streets(() => ({})), line(RAILWAY, { class: 'rail' })],
    transportation_name: streets((name) => ({ name })),
    poi: SIGHTS.map(({ spot, ...properties }) => point(spot, properties)),
    mountain_peak: [point(SUMMIT, { name: 'Lookout Hill' })],
    place: [
      point([0, -120], { class: 'town', name: 'Sample Town (fictional)' }),
    ],
  };
}
