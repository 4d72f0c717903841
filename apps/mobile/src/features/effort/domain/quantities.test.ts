import { speedKmhSchema } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { AGE, SPEED_KMH, WEIGHT_KG } from './quantities';

test.each([
  ...[
    '4.85',
    '4,85',
    ' 4.85 ',
    '４．８５',
    '４，８５',
    '４。８５',
    '04.850',
  ].map((text) => [text, 4.85, SPEED_KMH]),
  ['1', 1, SPEED_KMH],
  ['60.', 60, SPEED_KMH],
  ['\u3000７２，５', 72.5, WEIGHT_KG],
  ['20.0', 20, WEIGHT_KG],
  ['200', 200, WEIGHT_KG],
  [' ４５ ', 45, AGE],
  ['10', 10, AGE],
  ['100', 100, AGE],
])('"%s" is read as %d', (text, value, quantity) => {
  expect(quantity.typed.parse(text)).toBe(value);
});

test.each([
  ...['60.01', '0.99', '-5', '9'.repeat(400)].map((text) => [
    text,
    'Enter a speed from 1.00 to 60.00 km/h.',
    SPEED_KMH,
  ]),
  ...['', '.', 'fast', '1e1', '0x10', '4.8.1', '4 8'].map((text) => [
    text,
    'Enter a number, like 4.80.',
    SPEED_KMH,
  ]),
  ['4.805', 'Use at most two decimals.', SPEED_KMH],
  ['9', 'Enter an age from 10 to 100.', AGE],
  ['101', 'Enter an age from 10 to 100.', AGE],
  ['30.5', 'Use whole years.', AGE],
  ['19.9', 'Enter a weight from 20.0 to 200.0 kg.', WEIGHT_KG],
  ['200.1', 'Enter a weight from 20.0 to 200.0 kg.', WEIGHT_KG],
  ['60.25', 'Use at most one decimal.', WEIGHT_KG],
])('rejection %# names its cause', (text, message, quantity) => {
  expect(quantity.typed.safeParse(text).error.issues[0].message).toBe(message);
});

test('stepping meets every speed without drift, and the server takes each', () => {
  let speed = 1;
  for (let hundredths = 101; hundredths <= 6000; hundredths++) {
    speed = SPEED_KMH.stepped(speed, 1);
    expect(speed).toBe(hundredths / 100);
    expect(SPEED_KMH.typed.parse(speed.toFixed(2))).toBe(speed);
    expect(speedKmhSchema.parse(speed)).toBe(speed);
  }
  expect(SPEED_KMH.stepped(60, 1)).toBe(60);
  expect(SPEED_KMH.stepped(1, -1)).toBe(1);
});
