import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motionMs, size } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: thumb-sized, and faded while it is. */
export function Touchable({ style, disabled, ...pressable }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressable}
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
