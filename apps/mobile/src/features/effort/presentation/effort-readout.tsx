import type { TravelMode } from '@route-distance/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { Label } from '@/core/ui/label';
import { estimateKcal, formatCalorieAmount } from '../domain/calories';
import { formatTravelTime } from '../domain/duration';
import { useProfileStore } from './profile-context';

/** Narrower than this, the distance and its change leave room for small type only. */
const ROOMY_PT = 360;

interface EffortReadoutProps {
  /**
   * Shows the text that `format` makes of the route's length, which may follow
   * a finger. Left out where there is no route.
   */
  showLength?(format: (distanceM: number) => string): ReactNode;
  mode: TravelMode;
  /** Takes the place of the profile's speed for the mode. */
  speedKmh?: number;
}

/** The time and calories beside the distance on the summary card. */
export function EffortReadout({
  showLength,
  mode,
  speedKmh: givenKmh,
}: EffortReadoutProps) {
  const profile = useStore(useProfileStore());
  const { calorieUnit } = profile;
  const speedKmh = givenKmh ?? profile.speeds[mode];
  const type = useWindowDimensions().width < ROOMY_PT ? 'caption' : 'footnote';
  const pace = `${strings.common.travelModes[mode]} ${strings.effort.speed(speedKmh.toFixed(2))}`;
  if (!showLength)
    return (
      <Label type={type} style={styles.line}>
        {pace}
      </Label>
    );

  const formatCalories = (distanceM: number) =>
    formatCalorieAmount(
      estimateKcal({ distanceM, mode, speedKmh }, profile),
      calorieUnit,
    );
  return (
    <View style={styles.lines}>
      <Label type={type} style={styles.line}>
        <Label testID="duration" type={type} strong figures>
          {showLength((distanceM) => formatTravelTime(distanceM, speedKmh))}
        </Label>
        {` · ${pace}`}
      </Label>
      <Label testID="calories" type={type} style={styles.line}>
        <Label type={type} strong figures>
          {showLength(formatCalories)}
        </Label>
        {` ${strings.effort.units[calorieUnit].counted}`}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
  line: { textAlign: 'right' },
});
