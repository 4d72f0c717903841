import { distanceM } from '@route-distance/contract';
import type { Place } from '../../region/extract/node-places';
import { isRing } from './plane';

/** A wider gap in the coastline is not bridged. */
const MAX_GAP_M = 50;

/** Joins coastline ways end to start, into rings and open stretches. */
export function joinCoast(ways: Place[][]): Place[][] {
  const lines = joinAtEnds(ways);
  const open = lines.filter((line) => !isRing(line));
  const bridges = open.flatMap((line) => {
    const end = line.at(-1)!;
    const gapTo = ([lng, lat]: Place) =>
      distanceM({ lng, lat }, { lng: end[0], lat: end[1] });
    const [nearest] = open
      .map((other) => other[0]!)
      .filter((start) => gapTo(start) <= MAX_GAP_M)
      .sort((a, b) => gapTo(a) - gapTo(b));
    return nearest ? [[end, nearest]] : [];
  });
  return joinAtEnds([...lines, ...bridges]);
}

function joinAtEnds(lines: Place[][]): Place[][] {
  const joined = lines.filter(isRing);
  const open = lines.filter((line) => !isRing(line));
  const byStart = new Map(open.map((line) => [`${line[0]}`, line]));
  const ends = new Set(open.map((line) => `${line.at(-1)}`));
  const firsts = open.filter((line) => !ends.has(`${line[0]}`));
  // What the open stretches leave over can only form rings.
  for (const [start] of [...firsts, ...open]) {
    const line = [start!];
    for (let next; (next = byStart.get(`${line.at(-1)}`));) {
      byStart.delete(`${next[0]}`);
      for (const place of next.slice(1)) line.push(place);
    }
    if (line.length > 1) joined.push(line);
  }
  return joined;
}
