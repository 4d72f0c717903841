import type { TravelMode } from '@route-distance/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { Label } from '@/core/ui/label';
import { estimateKcal, formatCalorieAmount } from '../domain/calories';
import { formatTravelTime } from '../domain/duration';
import { useProfileStore } from './profile-context';

const { noValue, travelModes } = strings.common;

interface EffortReadoutProps {
  distanceM: number | undefined;
  mode: TravelMode;
  /** Takes the place of the profile's speed for the mode. */
  speedKmh?: number;
}

/** The time and calories beside the distance on the summary card. */
export function EffortReadout({
  distanceM,
  mode,
  speedKmh: givenKmh,
}: EffortReadoutProps) {
  const profile = useStore(useProfileStore());
  const { calorieUnit } = profile;
  const speedKmh = givenKmh ?? profile.speeds[mode];
  const trip = distanceM !== undefined && { distanceM, mode, speedKmh };
  return (
    <Lines
      time={trip ? formatTravelTime(trip.distanceM, speedKmh) : noValue}
      pace={`${travelModes[mode]} ${strings.effort.speed(speedKmh.toFixed(2))}`}
      amount={
        trip
          ? formatCalorieAmount(estimateKcal(trip, profile), calorieUnit)
          : noValue
      }
      unit={strings.effort.units[calorieUnit].counted}
    />
  );
}

/** Most finger moves change none of these words, and so draw nothing. */
const Lines = memo(function Lines({
  time,
  pace,
  amount,
  unit,
}: Record<'time' | 'pace' | 'amount' | 'unit', string>) {
  return (
    <View style={styles.lines}>
      <Label type="footnote" style={styles.line}>
        <Label testID="duration" type="footnote" strong figures>
          {time}
        </Label>
        {` · ${pace}`}
      </Label>
      <Label testID="calories" type="footnote" style={styles.line}>
        <Label type="footnote" strong figures>
          {amount}
        </Label>
        {` ${unit}`}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
  line: { textAlign: 'right' },
});
