import { isInBounds, type Bounds } from '@route-distance/contract';
import type { Place } from '../../region/extract/node-places';
import type { Survey } from '../../region/extract/survey-extract';
import { CELL_DEGREES, gridOver } from '../sea/grid';

const WORLD: Bounds = [-180, -85, 180, 85];
const SEA_MARGIN = 3 * CELL_DEGREES;
const STREET_MARGIN = 0.002;

/** An extract of any shape is described as at most so many bands. */
const MAX_BANDS = 32;

/** Where an extract has streets, and the box to build its tiles in. */
export function streetExtent({ box: claimed, coast, ways }: Survey) {
  const found = emptyBounds();
  for (const places of [ways, ...coast]) {
    for (const place of places) stretch(found, place);
  }
  if (found[0] > found[2]) throw new Error('its streets have no nodes');
  const limit = claimed && holdsMost(claimed, ways) ? claimed : WORLD;
  const box = overlap(overlap(widen(found, SEA_MARGIN), limit), WORLD);

  const grid = gridOver(box);
  const bandHeight = Math.max((box[3] - box[1]) / MAX_BANDS, SEA_MARGIN);
  const bands: Bounds[] = [];
  const crowds = new Map<number, { count: number; lng: number; lat: number }>();
  for (const [lng, lat] of ways) {
    const cell = grid.cellAt(grid.toGrid([lng, lat]));
    if (cell === undefined) continue;
    const band = Math.floor((lat - box[1]) / bandHeight);
    stretch((bands[band] ??= emptyBounds()), [lng, lat]);
    const crowd = crowds.get(cell) ?? { count: 0, lng: 0, lat: 0 };
    crowd.count += 1;
    crowd.lng += (lng - crowd.lng) / crowd.count;
    crowd.lat += (lat - crowd.lat) / crowd.count;
    crowds.set(cell, crowd);
  }
  const busiest = [...crowds.values()].reduce((a, b) =>
    b.count > a.count ? b : a,
  );
  return {
    box,
    areas: Object.values(bands).map((band) =>
      overlap(widen(band, STREET_MARGIN), box),
    ),
    /** Amid the densest streets; the box's own middle may be sea or moor. */
    center: { lat: busiest.lat, lng: busiest.lng },
  };
}

const emptyBounds = (): Bounds => [Infinity, Infinity, -Infinity, -Infinity];

function stretch(bounds: Bounds, [lng, lat]: Place): void {
  bounds[0] = Math.min(bounds[0], lng);
  bounds[1] = Math.min(bounds[1], lat);
  bounds[2] = Math.max(bounds[2], lng);
  bounds[3] = Math.max(bounds[3], lat);
}

const widen = (bounds: Bounds, margin: number) =>
  bounds.map((edge, i) => edge + (i < 2 ? -margin : margin)) as Bounds;

const overlap = (a: Bounds, b: Bounds) =>
  a.map((edge, i) => (i < 2 ? Math.max : Math.min)(edge, b[i]!)) as Bounds;

/** Ways run a little past a true box; a merged file may claim a false one. */
function holdsMost(box: Bounds, places: Iterable<Place>): boolean {
  let [inside, outside] = [0, 0];
  for (const [lng, lat] of places) {
    if (isInBounds({ lng, lat }, box)) inside++;
    else outside++;
  }
  return inside > 4 * outside;
}
