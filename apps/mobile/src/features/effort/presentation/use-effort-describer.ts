import type { Route } from '@route-distance/contract';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { estimateKcal, formatCalorieAmount } from '../domain/calories';
import { formatTravelTime } from '../domain/duration';
import { useProfileStore } from './profile-context';

/** Puts a route's time and calories in one line: "Walk 0:13 · 42 kcal". */
export function useEffortDescriber() {
  const profile = useStore(useProfileStore());
  const { speeds, calorieUnit } = profile;
  return ({ distanceM, mode }: Pick<Route, 'distanceM' | 'mode'>) => {
    const speedKmh = speeds[mode];
    const kcal = estimateKcal({ distanceM, mode, speedKmh }, profile);
    return [
      strings.common.travelModes[mode],
      formatTravelTime(distanceM, speedKmh),
      '·',
      formatCalorieAmount(kcal, calorieUnit),
      strings.effort.units[calorieUnit].counted,
    ].join(' ');
  };
}
