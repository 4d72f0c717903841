import type { MapSpot } from '@route-distance/contract';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { flipRow } from './tile-file';

/** West, south, east and north, in degrees. */
export type Bounds = [number, number, number, number];

/** Where, and at which zooms, a region has tiles. */
export interface Coverage {
  readonly bounds: Bounds;
  readonly minZoom: number;
  readonly maxZoom: number;
  /** Where the map first opens. */
  readonly center: MapSpot;
}

/** Streets and their names are legible from here on. */
const STREET_ZOOM = 14;

/** Few enough tiles to scan at start, even for the planet: a million at most. */
const SCAN_ZOOM = 10;

const lng = z.number().min(-180).max(180);
const lat = z.number().min(-90).max(90);
const boundsSchema = z
  .tuple([lng, lat, lng, lat])
  .refine(([west, south, east, north]) => west < east && south < north);

/** Reads the metadata, and works out from the tiles what it leaves out. */
export function readCoverage(database: Database): Coverage {
  const value = (sql: string) => database.prepare(sql).pluck().get();
  const numbers = (name: string) =>
    String(value(`SELECT value FROM metadata WHERE name = '${name}'`))
      .split(',')
      .map(Number);
  const zoomAt = (order: string) =>
    value(`SELECT zoom_level FROM tiles ORDER BY 1 ${order} LIMIT 1`);

  const minZoom = zoomAt('ASC');
  const maxZoom = zoomAt('DESC');
  if (typeof minZoom !== 'number' || typeof maxZoom !== 'number') {
    throw new Error('it holds no tiles');
  }
  const bounds =
    boundsSchema.safeParse(numbers('bounds')).data ??
    tileBounds(database, Math.min(Math.max(minZoom, SCAN_ZOOM), maxZoom));
  return {
    bounds,
    minZoom,
    maxZoom,
    center: firstView(bounds, numbers('center')),
  };
}

function tileBounds(database: Database, zoom: number): Bounds {
  const [left, bottom, right, top] = database
    .prepare<[number], Bounds>(
      `SELECT min(tile_column), min(tile_row), max(tile_column), max(tile_row)
       FROM tiles WHERE zoom_level = ?`,
    )
    .raw()
    .get(zoom)!;
  const lngAt = (x: number) => (x / 2 ** zoom) * 360 - 180;
  const latAt = (y: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) * 180) / Math.PI;
  return [
    lngAt(left),
    latAt(flipRow(zoom, bottom) + 1),
    lngAt(right + 1),
    latAt(flipRow(zoom, top)),
  ];
}

/** A town opens on its streets; a country, whose middle may be empty, whole. */
function firstView(bounds: Bounds, [lng = NaN, lat = NaN]: number[]): MapSpot {
  const [west, south, east, north] = bounds;
  const span = east - west;
  const zoom = span < 0.5 ? STREET_ZOOM : Math.floor(Math.log2(360 / span));
  return lng > west && lng < east && lat > south && lat < north
    ? { lat, lng, zoom }
    : { lat: (south + north) / 2, lng: (west + east) / 2, zoom };
}
