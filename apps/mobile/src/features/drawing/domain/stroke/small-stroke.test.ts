import { expect, test } from 'vitest';
import { isTooSmallToTrust } from './small-stroke';
import { walk } from './testing/shapes';

const legs = (count, go, turnOf) =>
  walk(Array.from({ length: count }, (_, i) => ({ turn: turnOf(i), go })));
const zigzag = (count, go, turn) =>
  legs(count, go, (i) => (i % 2 ? turn : -turn));

test.each([
  ['a small zigzag', zigzag(5, 25, 140), true],
  ['a rocky shore the height of the screen', zigzag(50, 15, 60), true],
  ['a small block', legs(4, 50, () => 90), true],
  ['a large zigzag', zigzag(5, 120, 140), false],
  ['a large block', legs(4, 200, () => 90), false],
  ['a wandering line', zigzag(8, 60, 15), false],
  ['a short line', walk([{ go: 40 }]), false],
  ['one small corner', legs(2, 30, () => 90), false],
  ['nothing', [], false],
])('the zoom hint for %s', (_, points, expected) => {
  expect(isTooSmallToTrust(points)).toBe(expected);
});
