import { useRef } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motionMs, size } from '../theme';
import { notePress, repeatsOnSomethingElse } from './repeat-guard';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn'
> {
  style?: StyleProp<ViewStyle>;
}

/** A key or a screen reader presses at 0, 0, which is no place. */
const placeOf = (event?: GestureResponderEvent) => ({
  x: event?.nativeEvent?.pageX || NaN,
  y: event?.nativeEvent?.pageY || NaN,
});

/**
 * Anything that can be pressed: thumb-sized, and faded while it is. It takes no
 * second tap that was meant for what lay here a moment ago.
 */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressable
}: TouchableProps) {
  const stray = useRef(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressable}
      onPressIn={(event) => {
        stray.current = repeatsOnSomethingElse(placeOf(event));
      }}
      onPress={(event) => {
        const at = placeOf(event);
        const ignored = stray.current || repeatsOnSomethingElse(at);
        stray.current = false;
        if (ignored) return;
        notePress(at);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        { opacity: disabled ? 0.38 : pressed ? 0.6 : 1 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    ...Platform.select({
      web: {
        userSelect: 'none' as const,
        transitionProperty: 'opacity',
        transitionDuration: `${motionMs.press}ms`,
      },
    }),
  },
});
