import {
  decodedRouteSchema,
  encodeRoute,
  measureOutline,
  pathLengthM,
} from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDrafts, NO_DRAFTS } from '../drafts';
import { indexLine } from '../line/line-index';
import { spotAlong } from '../line/line-spot';
import { randomPath, randomRoute, share } from '../testing/random-routes';
import { insertPoint } from './add-points';
import { removePoint } from './remove-point';
import { splice } from './splice';
import { replaceStretch, trimTo } from './stretches';

/** Makes an edit, checks what holds for every edit, and gives the result. */
function checked(route, edit) {
  const drafts = createDrafts(NO_DRAFTS);
  drafts.replace(0, route);
  const before = drafts.draft();
  const changed = drafts.apply(edit);
  const after = drafts.draft();
  const fresh = measureOutline(after);
  expect(after.distanceM).toBe(fresh.distanceM);
  expect(after.segments).toEqual(fresh.segments);
  expect(decodedRouteSchema.parse(encodeRoute(after)).distanceM).toBe(
    after.distanceM,
  );
  if (after.points.length > 0)
    expect(after.memos.map(({ id }) => id)).toEqual(
      route.memos.map(({ id }) => id),
    );
  if (changed) drafts.undo();
  expect(drafts.draft()).toEqual(before);
  return after;
}

const shapes = (segments) =>
  segments.map(({ kind, geometry }) => [kind, geometry]);

/** The first `head` and last `tail` legs are as they were. */
function expectUntouched(before, after, head, tail) {
  const ends = ({ segments }) => [
    shapes(segments.slice(0, Math.max(0, head))),
    shapes(segments.slice(segments.length - Math.max(0, tail))),
  ];
  expect(ends(after)).toEqual(ends(before));
}

function spotsOn(route, shares) {
  const line = indexLine(route);
  const [from, to] = shares
    .map((each) => spotAlong(line, each * route.distanceM))
    .sort((a, b) => a.alongM - b.alongM);
  return { from, to };
}

test('a splice leaves the legs and memos outside it as they were', () => {
  fc.assert(
    fc.property(
      randomRoute(12),
      fc.nat(),
      fc.nat(),
      randomPath,
      (route, a, b, insert) => {
        const count = route.points.length;
        const start = a % (count + 1);
        const remove = b % (count - start + 1);
        const after = checked(route, splice({ start, remove, insert }));
        expect(after.points).toEqual(
          route.points.toSpliced(start, remove, ...insert),
        );
        expectUntouched(route, after, start - 1, count - start - remove - 1);
        route.memos.forEach(({ pointIdx }, i) => {
          if (pointIdx < start || pointIdx >= start + remove)
            expect(after.points[after.memos[i].pointIdx]).toBe(
              route.points[pointIdx],
            );
        });
      },
    ),
  );
});

test('a redraw is as long as the parts that it keeps and the path between', () => {
  fc.assert(
    fc.property(
      randomRoute(12),
      fc.tuple(share, share),
      randomPath,
      (route, shares, path) => {
        const { from, to } = spotsOn(route, shares);
        const after = checked(route, replaceStretch({ from, to }, path));
        const wantedM =
          from.alongM +
          pathLengthM([from.point, ...path, to.point]) +
          route.distanceM -
          to.alongM;
        expect(Math.abs(after.distanceM - wantedM)).toBeLessThan(0.2);
        expectUntouched(
          route,
          after,
          from.index,
          route.segments.length - to.index - 1,
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('a trim is as long as its thumbs are apart', () => {
  fc.assert(
    fc.property(randomRoute(90), fc.tuple(share, share), (route, shares) => {
      const { from, to } = spotsOn(route, shares);
      fc.pre(to.alongM - from.alongM >= 1);
      const after = checked(route, trimTo({ from, to }));
      expect(Math.abs(after.distanceM - to.alongM + from.alongM)).toBeLessThan(
        0.2,
      );
      expect([after.points[0], after.points.at(-1)]).toEqual([
        from.point,
        to.point,
      ]);
    }),
  );
});

test('deleting an inserted vertex gives the same vertices back', () => {
  fc.assert(
    fc.property(randomRoute(12), fc.nat(), (route, n) => {
      const point = { lat: 61, lng: 179 };
      const bent = checked(
        route,
        insertPoint(n % route.segments.length, point),
      );
      const index = bent.points.findIndex(({ lat }) => lat === 61);
      expect(checked(bent, removePoint(index)).points).toEqual(route.points);
    }),
  );
});
