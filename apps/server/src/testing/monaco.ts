import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { packageRoot } from '../paths';

export const MONACO_DIR = join(packageRoot, '../shared/map-data/monaco');
export const hasMonaco = existsSync(MONACO_DIR);

function toPoint(cell) {
  const [lat, lng] = cell.split(',').map(Number);
  return { lat, lng };
}

/** The cells of each row of the table under a heading of the region's notes. */
function tableUnder(heading) {
  return readFileSync(join(MONACO_DIR, 'SOURCES.md'), 'utf8')
    .split('\n## ')
    .find((section) => section.startsWith(heading))
    .split('\n')
    .filter((line) => line.startsWith('|'))
    .slice(2)
    .map((line) => line.split('|').slice(2));
}

export const referenceHeights = () =>
  tableUnder('Known heights').map(([place, , bilinear]) => ({
    point: toPoint(place),
    heightM: parseFloat(bilinear),
    besideVoid: bilinear.includes('void'),
  }));

export const referenceRoutes = () =>
  tableUnder('Reference routes').map(([from, to, , foot, bike]) => ({
    from: toPoint(from),
    to: toPoint(to),
    lengthsM: { walk: Number(foot), jog: Number(foot), bike: Number(bike) },
  }));
