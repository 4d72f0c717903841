import { join } from 'node:path';
import { pathLengthM, pointsAlong } from '@route-distance/contract';
import fc from 'fast-check';
import { readElements } from '../../region/extract/elements';

const STREET = /^(primary|secondary|tertiary|residential|unclassified)$/;
const DEGREE_M = 111_195;

/** A region's streets that are open to walkers and riders, as the traffic runs. */
export async function streetsOf(dir) {
  const places = new Map();
  const streets = [];
  await readElements(join(dir, 'region.osm.pbf'), {
    node: (id, lng, lat) => places.set(id, { lat, lng }),
    way(_id, tagMap, nodeIds) {
      const tags = Object.fromEntries(tagMap);
      const path = nodeIds.map((id) => places.get(id));
      const closed =
        tags.area || tags.access || [tags.foot, tags.bicycle].includes('no');
      if (closed || !STREET.test(tags.highway) || !path.every(Boolean)) return;
      streets.push({
        tags,
        path: tags.oneway === '-1' ? path.reverse() : path,
      });
    },
  });
  return streets;
}

/** Pairs of taps 60 to 500 m apart along one street, each up to 7 m off it. */
export function tapPairs(streets, count) {
  const long = streets.filter(({ path }) => pathLengthM(path) > 120);
  const share = fc
    .noBias(fc.nat(999_999))
    .map((millionths) => millionths / 1e6);
  const draws = fc.sample(
    fc.array(share, { minLength: 7, maxLength: 7 }),
    count,
  );
  return draws.map((shares) => {
    const { path } = long[Math.floor(shares.pop() * long.length)];
    const wholeM = pathLengthM(path);
    const streetM = 60 + shares.pop() * (Math.min(wholeM, 500) - 60);
    const startM = shares.pop() * (wholeM - streetM);
    const [from, to] = pointsAlong(path, [startM, startM + streetM]).map(
      ({ lat, lng }) => {
        const off = (7 * Math.sqrt(shares.pop())) / DEGREE_M;
        const angle = 2 * Math.PI * shares.pop();
        return {
          lat: lat + off * Math.sin(angle),
          lng: lng + (off * Math.cos(angle)) / Math.cos((lat * Math.PI) / 180),
        };
      },
    );
    return { from, to, streetM };
  });
}
