import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readToken } from './read-token';

test('punctuation that mail adds to a link is dropped, and no more', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[\w-]{22}$/),
      fc.constantFrom('', '.', ').', ',', '>', '"', '!?', '。', '）', ' ', '_'),
      (token, tail) => void expect(readToken(token + tail)).toBe(token),
    ),
  );
});

test.each([
  '',
  'short',
  'a'.repeat(21) + '.',
  'a'.repeat(23),
  'a'.repeat(22) + '.html',
  '../../me/../../../../.',
  'あ'.repeat(22),
])('%j is malformed', (text) => expect(readToken(text)).toBeUndefined());
