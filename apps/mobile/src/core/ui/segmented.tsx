import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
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
  tint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row of choices with a sliding, tinted thumb. Large text wraps it. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
  tint = colors.primaryTint,
  disabled,
  style,
}: SegmentedProps<Value>) {
  const index = options.findIndex((option) => option.value === value);
  const [places, setPlaces] = useState<Record<number, LayoutRectangle>>({});
  const place = places[index];
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {place && (
        <Animated.View
          style={{
            position: 'absolute',
            left: place.x,
            top: place.y,
            width: place.width,
            height: place.height,
            borderRadius: radius.card,
            backgroundColor: tint,
            transitionProperty: ['left', 'top', 'width', 'backgroundColor'],
            transitionDuration: motionMs.thumb,
          }}
        />
      )}
      {options.map((option, i) => (
        <Touchable
          key={i}
          role={tabs ? 'tab' : 'radio'}
          aria-label={option.label}
          {...{ [tabs ? 'aria-selected' : 'aria-checked']: i === index }}
          testID={option.testID}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setPlaces((all) => ({ ...all, [i]: layout }))
          }
          style={[styles.segment, tabs && styles.equal]}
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
