import { expect, test } from 'vitest';
import { straightenSpans } from './span-heights';

test.each([
  ['a bridge', '_===_', [50, 30, 5, 30, 54], [50, 51, 52, 53, 54]],
  ['a tunnel under a void', '__=_', [9, 10, null, 40], [9, 10, 25, 40]],
  ['a bridge from an unknown height', '_=_', [null, 5, 40], [null, null, 40]],
  ['a route from portal to portal', '===', [10, 90, 12], [10, 11, 12]],
  ['a route that stops at the far portal', '_==', [10, 90, 12], [10, 11, 12]],
  ['a route that stops deep inside', '_==', [10, 50, 90], [10, 10, 10]],
  ['a route that starts deep inside', '==__', [90, 50, 10, 0], [10, 10, 10, 0]],
  ['a route that is never outside', '===', [50, 70, 90], [null, null, null]],
  ['a cliff on the ground', '____', [0, 90, null, 5], [0, 90, null, 5]],
])('%s', (_, marks, groundM, heightsM) => {
  const offGround = [...marks].map((mark) => mark === '=');
  expect(straightenSpans(groundM, { offGround, stepM: 20 })).toEqual(heightsM);
});
