import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema } from './email';

test.each([
  [' Walker＠Example.COM ', 'walker@example.com'],
  ['R&D@example.com', 'r&d@example.com'],
  ['kim@BU\u0308CHER.example', 'kim@bücher.example'],
  ['kim＠例え。テスト', 'kim@例え.テスト'],
  ['kim@example.xn--zckzah', 'kim@example.xn--zckzah'],
])('reads %s as %s', (typed, address) => {
  expect(emailSchema.parse(typed)).toBe(address);
});

test('takes every unquoted address', () => {
  fc.assert(
    fc.property(fc.emailAddress(), (address) => {
      fc.pre(address.length <= 254);
      expect(emailSchema.parse(address)).toBe(address);
    }),
  );
});

test.each([
  'kim',
  'kim@example',
  'kim@example,com',
  'kim@example、com.jp',
  'kim@example.com”',
  'kim..lee@example.com',
  'kim lee@example.com',
  'kim@example.com, lee@example.com',
  'kim@example.com\r\nBcc: lee@example.com',
  'kim@127.0.0.1',
])('refuses %j', (typed) => {
  expect(emailSchema.safeParse(typed).success).toBe(false);
});
