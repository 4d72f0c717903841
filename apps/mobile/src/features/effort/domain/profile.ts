import { travelModeSchema } from '@route-distance/contract';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { CALORIE_UNITS } from './foods';
import { AGE, SPEED_KMH, WEIGHT_KG } from './quantities';

export const SEXES = ['male', 'female', 'unspecified'] as const;

export const profileSchema = z.object({
  sex: z.enum(SEXES),
  age: AGE.schema,
  weightKg: WEIGHT_KG.schema,
  /** In km/h, each a whole number of hundredths. */
  speeds: z.record(travelModeSchema, SPEED_KMH.schema),
  calorieUnit: z.enum(CALORIE_UNITS),
});
export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_PROFILE: Profile = {
  sex: 'unspecified',
  age: 30,
  weightKg: 60,
  speeds: { walk: 4.8, jog: 8, bike: 15 },
  calorieUnit: 'kcal',
};

/** Whatever is set here is stored at once. */
export type ProfileStore = StoreApi<Profile>;
