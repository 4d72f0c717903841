import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, size, space } from '@/core/theme';
import { useDrawing } from '../drawing-context';
import { Pill } from '../overlay/pill';
import {
  CROSSHAIR_ACTIONS,
  CrosshairButtons,
  runCrosshairAction,
} from './crosshair-actions';

const words = strings.drawing.pointer;
const HAIRS = 'M22 4V16M22 28V40M4 22H16M28 22H40';

/** Stands in the middle of the open map, between its two labels. */
export function Crosshair() {
  const drawing = useDrawing();
  const snaps = useStore(drawing.pointer.state, ({ snap }) => snap);
  return (
    <View style={styles.area}>
      <View style={styles.above}>
        <AlongLabel />
      </View>
      <View
        testID="crosshair"
        accessible
        role="img"
        aria-label={words.crosshair}
        accessibilityActions={CROSSHAIR_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          runCrosshairAction(drawing, nativeEvent.actionName)
        }
        style={styles.crosshair}
      >
        <Svg width={size.touch} height={size.touch}>
          {snaps && (
            <Circle
              cx={22}
              cy={22}
              r={20}
              fill={colors.primaryTint}
              stroke={colors.primaryText}
              strokeWidth={3}
            />
          )}
          <Path
            d={HAIRS}
            stroke={colors.page}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Path
            d={HAIRS}
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Circle
            cx={22}
            cy={22}
            r={2}
            fill={colors.text}
            stroke={colors.page}
          />
        </Svg>
      </View>
      <View style={styles.below}>
        <LegLabel />
        {Platform.OS === 'web' && <CrosshairButtons />}
      </View>
    </View>
  );
}

/** How far along the route the spot under the crosshair is. */
function AlongLabel() {
  const text = useStore(
    useDrawing().pointer.state,
    ({ over }) =>
      over?.alongM.length &&
      words.along(over.alongM.slice(0, 3).map(formatDistance)),
  );
  return text ? <Pill>{text}</Pill> : null;
}

function LegLabel() {
  const text = useStore(
    useDrawing().pointer.state,
    ({ leg }) =>
      leg && words.leg(formatDistance(leg.lengthM), formatDistance(leg.totalM)),
  );
  return text && <Pill quiet>{text}</Pill>;
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: space.small,
    pointerEvents: 'none',
  },
  above: { flex: 1, justifyContent: 'flex-end' },
  crosshair: { width: size.touch, height: size.touch },
  below: { flex: 1, alignItems: 'center' },
});
