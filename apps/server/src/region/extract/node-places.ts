/** Longitude and latitude, or east and north on a grid. */
export type Place = [x: number, y: number];

/** Keeps the places of chosen nodes, in 24 bytes each. */
export function collectPlaces(wantedIds: number[]) {
  const ids = Float64Array.from(wantedIds)
    .sort()
    .filter((id, i, sorted) => id !== sorted[i - 1]);
  const degrees = new Float64Array(2 * ids.length).fill(NaN);
  let next = 0;

  const placeAt = (i: number): Place | undefined =>
    Number.isNaN(degrees[2 * i])
      ? undefined
      : [degrees[2 * i]!, degrees[2 * i + 1]!];

  return {
    /** Takes every node of the extract, in rising order. */
    offer(id: number, lng: number, lat: number) {
      while (next < ids.length && ids[next]! < id) next++;
      if (ids[next] === id) degrees.set([lng, lat], 2 * next);
    },
    /** Gives nothing for a wanted node that the extract lacks. */
    placeOf(id: number) {
      let [low, high] = [0, ids.length - 1];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (ids[middle]! < id) low = middle + 1;
        else high = middle;
      }
      return placeAt(low);
    },
    *[Symbol.iterator]() {
      for (let i = 0; i < ids.length; i++) {
        const place = placeAt(i);
        if (place) yield place;
      }
    },
  };
}
