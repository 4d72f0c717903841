import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, motionMs, radius, space } from '../theme';
import { Label } from './label';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label?: string;
  /** Shown in place of the label, which screen readers still prefer. */
  content?: ReactNode;
  testID?: string;
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Tabs switch what is shown; by default it is a choice among values. */
  tabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row of choices with a sliding green thumb. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
  style,
}: SegmentedProps<Value>) {
  const index = options.findIndex((option) => option.value === value);
  const [slot] = useState(() => new Animated.Value(index));
  const [width, setWidth] = useState(0);
  const [lastWidth, setLastWidth] = useState(0);
  useEffect(() => {
    Animated.timing(slot, {
      toValue: index,
      duration: motionMs.thumb,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [slot, index]);

  const step = width / options.length;
  // Large text wraps the choices into rows, where no thumb can slide.
  const wrapped = Math.abs(lastWidth - step) > 1;
  const share = tabs
    ? styles.equal
    : { minWidth: `${Math.floor(1000 / options.length) / 10}%` as const };
  const translateX = slot.interpolate({
    inputRange: [0, 1],
    outputRange: [0, step],
  });
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {!wrapped && (
        <Animated.View
          style={[
            styles.thumb,
            styles.chosen,
            { width: step, transform: [{ translateX }] },
          ]}
        />
      )}
      {options.map((option, i) => (
        <Touchable
          key={i}
          role={tabs ? 'tab' : 'radio'}
          aria-label={option.label}
          {...{ [tabs ? 'aria-selected' : 'aria-checked']: i === index }}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          onLayout={
            i === options.length - 1
              ? ({ nativeEvent }) => setLastWidth(nativeEvent.layout.width)
              : undefined
          }
          style={[
            styles.segment,
            share,
            wrapped && i === index && styles.chosen,
          ]}
        >
          {option.content ?? (
            <Label type="subhead" strong={i === index} style={styles.label}>
              {option.label}
            </Label>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  thumb: { position: 'absolute', top: 0, bottom: 0 },
  chosen: { borderRadius: radius.card, backgroundColor: colors.primary },
  equal: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.hair,
  },
  label: { textAlign: 'center', maxWidth: '100%' },
});
