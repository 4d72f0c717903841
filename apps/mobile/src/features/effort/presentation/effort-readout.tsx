import type { TravelMode } from '@route-distance/contract';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { Label, type LabelProps } from '@/core/ui/label';
import { estimateKcal, formatCalorieAmount } from '../domain/calories';
import { formatTravelTime } from '../domain/duration';
import { useProfileStore } from './profile-context';

const { travelModes } = strings.common;
/** Narrower than this, the distance and its change leave room for small type only. */
const ROOMY_PT = 360;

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
  const type = useWindowDimensions().width < ROOMY_PT ? 'caption' : 'footnote';
  const pace = `${travelModes[mode]} ${strings.effort.speed(speedKmh.toFixed(2))}`;
  if (distanceM === undefined)
    return (
      <Label type={type} style={styles.line}>
        {pace}
      </Label>
    );
  const kcal = estimateKcal({ distanceM, mode, speedKmh }, profile);
  return (
    <Lines
      type={type}
      time={formatTravelTime(distanceM, speedKmh)}
      pace={pace}
      amount={formatCalorieAmount(kcal, calorieUnit)}
      unit={strings.effort.units[calorieUnit].counted}
    />
  );
}

/** Most finger moves change none of these words, and so draw nothing. */
const Lines = memo(function Lines({
  type,
  time,
  pace,
  amount,
  unit,
}: Record<'time' | 'pace' | 'amount' | 'unit', string> &
  Pick<LabelProps, 'type'>) {
  return (
    <View style={styles.lines}>
      <Label type={type} style={styles.line}>
        <Label testID="duration" type={type} strong figures>
          {time}
        </Label>
        {` · ${pace}`}
      </Label>
      <Label testID="calories" type={type} style={styles.line}>
        <Label type={type} strong figures>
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
