import type { TravelMode } from '@route-distance/contract';
import { strings } from '@/core/strings';
import { FOOD_KCAL, type CalorieUnit } from './foods';
import type { Profile } from './profile';

const MET = { walk: 3.5, jog: 7, bike: 6.8 };
const SEX_FACTOR = { male: 1, female: 0.93, unspecified: 0.965 };

export function estimateKcal(
  trip: { distanceM: number; mode: TravelMode; speedKmh: number },
  { sex, age, weightKg }: Pick<Profile, 'sex' | 'age' | 'weightKg'>,
): number {
  const hours = trip.distanceM / 1000 / trip.speedKmh;
  const factor = SEX_FACTOR[sex] * (1 - 0.003 * (age - 30));
  const correction = Math.min(1.1, Math.max(0.85, factor));
  return MET[trip.mode] * weightKg * hours * correction;
}

/** Whole kilocalories, or portions of a food to one decimal. */
export function formatCalorieAmount(kcal: number, unit: CalorieUnit): string {
  if (unit === 'kcal') return String(Math.round(kcal));
  const tenths = Math.round((kcal * 10) / FOOD_KCAL[unit]);
  return tenths === 0 ? strings.effort.tinyAmount : (tenths / 10).toFixed(1);
}
