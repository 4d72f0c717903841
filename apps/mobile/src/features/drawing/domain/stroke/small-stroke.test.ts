import { expect, test } from 'vitest';
import { isTooSmallToTrust } from './small-stroke';
import { walk } from './testing/shapes';

const zigzag = (go) =>
  walk([1, -1, 1, -1, 1].map((side) => ({ turn: side * 140, go })));

test.each([
  ['a small zigzag', zigzag(25), true],
  ['a small loop', walk([{ go: 150, bend: 360 }]), true],
  ['a large zigzag', zigzag(90), false],
  ['a short line', walk([{ go: 40 }]), false],
  ['one small corner', walk([{ go: 30 }, { turn: 90, go: 30 }]), false],
  ['a slip of the finger', zigzag(4), false],
  ['nothing', [], false],
])('the zoom hint for %s', (_, points, expected) => {
  expect(isTooSmallToTrust(points)).toBe(expected);
});
