import { Text, type TextProps } from 'react-native';
import { colors, fonts, MOST_CONTROL_TEXT_SCALE, typeScale } from '../theme';

export interface LabelProps extends TextProps {
  type?: keyof typeof typeScale;
  color?: string;
  strong?: boolean;
  /** Digits of equal width, for readouts. */
  figures?: boolean;
  /** Names a control that shares the screen with the map. */
  onControl?: boolean;
}

/** All text in the app. */
export function Label({
  type = 'body',
  color = colors.text,
  strong,
  figures,
  onControl,
  style,
  ...text
}: LabelProps) {
  return (
    <Text
      maxFontSizeMultiplier={onControl ? MOST_CONTROL_TEXT_SCALE : undefined}
      {...text}
      style={[
        typeScale[type],
        { color },
        strong && { fontFamily: fonts.strong },
        figures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
