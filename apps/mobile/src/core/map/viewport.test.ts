import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeView } from './place-view';
import { gap, toGround, toScreen } from './viewport';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const size = { width: 390, height: 844 };
const spot = fc.record({
  lat: between(-70, 70),
  lng: between(-180, 180),
  zoom: between(4, 20),
});
const position = fc.record({ x: between(0, 390), y: between(0, 844) });

test('screen and ground positions turn into each other', () => {
  fc.assert(
    fc.property(spot, position, (centre, at) => {
      const view = { ...centre, ...size };
      expect(gap(toScreen(view, toGround(view, at)), at)).toBeLessThan(0.001);
      expect(
        gap(toScreen(placeView(size, centre, at), centre), at),
      ).toBeLessThan(0.001);
    }),
  );
});
