import { expect, test } from 'vitest';
import { scrubError } from './scrub-error';

test('a report keeps the type and the frames, and none of the message', () => {
  const { name, stack } = scrubError(new TypeError('Home\n    at 43.73, 7.42'));
  expect(name).toBe('TypeError');
  expect(stack).toContain('scrub-error.test.ts');
  expect(stack).not.toMatch(/Home|43\.73/);
});

test('a thrown value that is no error is not reported as it is', () => {
  expect(scrubError({ memo: 'Key under the mat' }).stack).not.toContain('Key');
});

test('a cause gives the report its type and first frames, and no words either', () => {
  const readMemo = () => new RangeError('Key under the mat');
  const { name, stack } = scrubError(new Error('Home', { cause: readMemo() }));
  expect(name).toBe('RangeError');
  expect(stack.split('\n')[1]).toContain('readMemo');
  expect(stack).not.toMatch(/Home|Key under/);
});
