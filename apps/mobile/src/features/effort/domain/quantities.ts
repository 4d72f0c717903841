import { LIMITS } from '@route-distance/contract';
import { z } from 'zod';
import { strings } from '@/core/strings';

const { notANumber, outOfRange, tooFine } = strings.effort;

/** A number that users set, with its rules declared once. */
export interface Quantity {
  name: keyof typeof outOfRange;
  /** Checks a stored value. */
  schema: z.ZodNumber;
  /** Reads what was typed, in any width and with any decimal mark. */
  typed: z.ZodType<number, string>;
  decimals: number;
  /** The value that many smallest steps away, held to the range. */
  stepped(value: number, steps: number): number;
}

function defineQuantity(
  name: Quantity['name'],
  rule: { min: number; max: number; decimals: number; example: string },
): Quantity {
  const { min, max, decimals, example } = rule;
  const scale = 10 ** decimals;
  const schema = z
    .number(outOfRange[name])
    .min(min, outOfRange[name])
    .max(max, outOfRange[name])
    .refine(
      (value) => Math.round(value * scale) / scale === value,
      tooFine[name],
    );
  return {
    name,
    schema,
    decimals,
    typed: z
      .string()
      .normalize('NFKC')
      .trim()
      // A Japanese keyboard types the last two for a comma and a point.
      .overwrite((text) => text.replace(/[,、。]/, '.'))
      .regex(/^-?(\d+(\.\d*)?|\.\d+)$/, notANumber(example))
      .transform(Number)
      .pipe(schema),
    stepped: (value, steps) =>
      Math.min(max, Math.max(min, (Math.round(value * scale) + steps) / scale)),
  };
}

export const SPEED_KMH = defineQuantity('speed', {
  ...LIMITS.speedKmh,
  decimals: 2,
  example: '4.80',
});

export const AGE = defineQuantity('age', {
  min: 10,
  max: 100,
  decimals: 0,
  example: '30',
});

export const WEIGHT_KG = defineQuantity('weight', {
  min: 20,
  max: 200,
  decimals: 1,
  example: '60.0',
});
