import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { strings } from '../strings';
import { colors, size } from '../theme';
import { Label } from '../ui/label';
import type { Camera } from './camera';
import { metresPerPoint, roundStepBelow } from './scale';

const LONGEST_PT = 52;

export function ScaleBar({ camera }: { camera: Camera }) {
  const [metres, width] = useStore(
    camera.state,
    useShallow(() => {
      const perPoint = metresPerPoint(camera.spot());
      const step = roundStepBelow(LONGEST_PT * perPoint);
      return [step, Math.round(step / perPoint)] as const;
    }),
  );
  const text = metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
  return (
    <View
      accessible
      role="img"
      aria-label={strings.map.scale(text)}
      style={styles.scale}
    >
      <Label
        type="caption"
        strong
        numberOfLines={1}
        color={colors.secondaryText}
      >
        {text}
      </Label>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { width: 3 * size.touch, pointerEvents: 'none' },
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.secondaryText,
  },
});
