import type { Bounds, MapSpot } from '@route-distance/contract';
import { kindOf } from '../region/file-kind';
import { firstView } from './first-view';
import { openMbtiles } from './mbtiles';
import { openPmtiles } from './pmtiles';
import type { TileFile } from './tile-file';

const OPEN_DATA_CREDIT = '© OpenMapTiles © OpenStreetMap contributors';

/** A region's streets, in the OpenMapTiles schema. */
export interface StreetMap {
  readonly tiles: TileFile;
  /** Land and sea for tiles built here. Ready-made tiles hold their own sea. */
  readonly ground?: TileFile;
  /** Where it has streets. */
  readonly areas: Bounds[];
  /** Where the map first opens. */
  readonly center: MapSpot;
  readonly credit: string;
  /** Lines for the operator, on flaws in the data. */
  readonly notes: string[];
}

/** Opens an MBTiles or PMTiles file. Throws the reason if it cannot be used. */
export async function openStreetTiles(path: string): Promise<StreetMap> {
  const tiles =
    (await kindOf(path)) === 'pmtiles'
      ? await openPmtiles(path)
      : openMbtiles(path);
  const fault = faultOf(tiles);
  if (fault) {
    tiles.close();
    throw new Error(fault);
  }
  return {
    tiles,
    areas: [tiles.bounds],
    center: firstView(tiles.bounds, tiles.center),
    credit: plainText(tiles.attribution ?? '') || OPEN_DATA_CREDIT,
    notes: [],
  };
}

function faultOf({ isVector, layerIds }: TileFile): string | undefined {
  if (!isVector) return 'its tiles are not vector tiles';
  if (layerIds?.length && !layerIds.includes('transportation')) {
    return 'its layers are not those of the OpenMapTiles schema';
  }
}

const plainText = (html: string) =>
  html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .replace(/(\s|&nbsp;)+/g, ' ')
    .trim();
