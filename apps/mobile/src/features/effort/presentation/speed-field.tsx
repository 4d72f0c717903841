import type { TravelMode } from '@route-distance/contract';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { space, typeScale } from '@/core/theme';
import { FieldGroup } from '@/core/ui/field-group';
import { IconButton } from '@/core/ui/icon-button';
import { MinusIcon, PlusIcon } from '@/core/ui/icons';
import { TextField } from '@/core/ui/text-field';
import { SPEED_KMH } from '../domain/quantities';
import { useProfileStore, useSpeedKmh } from './profile-context';
import { useQuantityField } from './use-quantity-field';

const words = strings.effort;

/** The profile's speed for one mode, between its two steppers. */
export function SpeedField({ mode }: { mode: TravelMode }) {
  const store = useProfileStore();
  const speedKmh = useSpeedKmh(mode);
  const { input, step } = useQuantityField({
    quantity: SPEED_KMH,
    label: words.speedLabel(strings.common.travelModes[mode]),
    value: speedKmh,
    onChange: (next) =>
      store.setState(({ speeds }) => ({ speeds: { ...speeds, [mode]: next } })),
  });
  const stepper = (steps: number) => ({
    disabled: SPEED_KMH.stepped(speedKmh, steps) === speedKmh,
    onPress: () => step(steps),
  });
  return (
    <FieldGroup label={input.label}>
      <View style={styles.row}>
        <IconButton icon={MinusIcon} label={words.slower} {...stepper(-1)} />
        <View style={styles.middle}>
          <TextField {...input} hideLabel style={styles.input} />
        </View>
        <IconButton icon={PlusIcon} label={words.faster} {...stepper(1)} />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.medium },
  middle: { flex: 1 },
  input: { ...typeScale.title, paddingVertical: 0, textAlign: 'center' },
});
