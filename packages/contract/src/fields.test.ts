import { expect, test } from 'vitest';
import { routeNameSchema, signInCodeSchema, speedKmhSchema } from './fields';

test('length limits count code points', () => {
  expect(routeNameSchema.safeParse('🏃'.repeat(40)).success).toBe(true);
  expect(routeNameSchema.safeParse('a'.repeat(41)).success).toBe(false);
  expect(routeNameSchema.safeParse('   ').success).toBe(false);
});

test('text that a database would change is refused', () => {
  expect(routeNameSchema.safeParse('a\0b').success).toBe(false);
  expect(routeNameSchema.safeParse('a\ud83d').success).toBe(false);
});

test('a code ignores width and spaces', () => {
  expect(signInCodeSchema.parse(' １２３ 456')).toBe('123456');
});

test('every hundredth from 1 to 60 is a speed, and nothing between', () => {
  for (let hundredths = 100; hundredths <= 6000; hundredths++) {
    expect(speedKmhSchema.safeParse(hundredths / 100).success).toBe(true);
  }
  expect(speedKmhSchema.safeParse(4.805).success).toBe(false);
});
