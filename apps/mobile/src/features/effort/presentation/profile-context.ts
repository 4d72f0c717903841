import type { TravelMode } from '@route-distance/contract';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { createServiceContext } from '@/core/wiring/service-context';
import type { ProfileStore } from '../domain/profile';

export const [EffortProvider, useProfileStore] =
  createServiceContext<ProfileStore>('Effort');

export function useSpeedKmh(mode: TravelMode): number {
  return useStore(useProfileStore(), ({ speeds }) => speeds[mode]);
}

export function useCalorieUnitName(): string {
  return useStore(
    useProfileStore(),
    ({ calorieUnit }) => strings.effort.units[calorieUnit].name,
  );
}
