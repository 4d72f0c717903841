import type { Place } from '../../region/extract/node-places';
import { abbreviateList } from '../../region/abbreviate-list';

const listPlaces = (places: Place[]) =>
  abbreviateList(
    places.map(([lng, lat]) => `(${lat.toFixed(3)}, ${lng.toFixed(3)})`),
    4,
  );

/** Lines that say where the sea is not to be trusted. */
export function describeCoast(faults: {
  looseEnds: Place[];
  unclosed: Place[];
}): string[] {
  const { looseEnds, unclosed } = faults;
  const notes = [];
  if (looseEnds.length > 0) {
    notes.push(
      `Sea: the coastline stops at ${listPlaces(looseEnds)}; the shore beyond is a guess.`,
    );
  }
  if (unclosed.length > 0) {
    notes.push(
      `Sea: the coastline cannot be closed near ${listPlaces(unclosed)}; the sea there is drawn as land.`,
    );
  }
  return notes;
}
