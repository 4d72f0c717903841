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
