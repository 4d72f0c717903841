import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centerToRequest, middleOfView } from './native-view-state';
import { centreFor, gap, toGround, toScreen } from './viewport';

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
        gap(toScreen({ ...centreFor(size, centre, at), ...size }, centre), at),
      ).toBeLessThan(0.001);
    }),
  );
});

test('a phone’s safe area shifts neither the view read nor the view asked for', () => {
  const inset = { x: 200, y: 434.5 };
  fc.assert(
    fc.property(spot, spot, fc.boolean(), (middle, wanted, wrapped) => {
      const view = { ...middle, ...size };
      const [center, topLeft, bottomRight] = [
        inset,
        { x: 0, y: 0 },
        { x: 390, y: 844 },
      ].map((at) => toGround(view, at));
      const east = bottomRight.lng - (wrapped ? 360 : 0);
      const seen = {
        center: [center.lng, center.lat],
        zoom: middle.zoom,
        bounds: [topLeft.lng, bottomRight.lat, east, topLeft.lat],
      };
      expect(
        gap(toScreen(view, middleOfView(seen)), { x: 195, y: 422 }),
      ).toBeLessThan(0.01);
      const [lng, lat] = centerToRequest(wanted, seen);
      expect(
        gap(toScreen({ ...wanted, ...size }, { lat, lng }), inset),
      ).toBeLessThan(0.01);
    }),
  );
});
