import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, size, space } from '@/core/theme';
import { useDrawing } from '../drawing-context';
import {
  DIRECTIONS,
  nudge,
  NudgeButtons,
  type Direction,
} from './nudge-buttons';
import { Pill } from './pill';

const words = strings.drawing.pointer;
const HAIRS = 'M22 4V16M22 28V40M4 22H16M28 22H40';
const ACTIONS = DIRECTIONS.map((name) => ({ name, label: words.nudge[name] }));

/** Stands in the middle of the open map, with the next leg's length above. */
export function Crosshair() {
  const { pointer, camera } = useDrawing();
  const closes = useStore(pointer.state, (aim) => aim.closes);
  return (
    <View style={styles.area}>
      <View style={styles.above}>
        <LegLabel />
      </View>
      <View
        testID="crosshair"
        accessible
        role="img"
        aria-label={words.crosshair}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nudge(camera, nativeEvent.actionName as Direction)
        }
        style={styles.crosshair}
      >
        <Svg width={size.touch} height={size.touch}>
          {closes && (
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
        {Platform.OS === 'web' && <NudgeButtons />}
      </View>
    </View>
  );
}

function LegLabel() {
  const text = useStore(
    useDrawing().pointer.state,
    ({ leg }) =>
      leg && words.leg(formatDistance(leg.lengthM), formatDistance(leg.totalM)),
  );
  return text && <Pill>{text}</Pill>;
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
  below: { flex: 1 },
});
