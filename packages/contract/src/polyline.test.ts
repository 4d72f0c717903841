import { encode } from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeLine } from './polyline';

const degrees = fc.double({ min: -90, max: 90, noNaN: true });
const point = fc.record({ lat: degrees, lng: degrees });
const splice = fc.tuple(
  fc.nat(300),
  fc.nat(2),
  fc.array(point, { maxLength: 2 }),
);

test('a line encoded run by run, edit after edit, is the plain polyline', () => {
  fc.assert(
    fc.property(
      fc.array(point, { maxLength: 300, size: 'max' }),
      fc.array(splice),
      (start, splices) => {
        const points = [...start];
        for (const [at, removed, added] of [[0, 0, []], ...splices]) {
          points.splice(at, removed, ...added);
          expect(encodeLine(points)).toBe(encode(points, 6));
        }
      },
    ),
  );
});
