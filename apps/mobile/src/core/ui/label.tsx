import { Text, type TextProps } from 'react-native';
import { colors, fonts, typeScale } from '../theme';

export interface LabelProps extends TextProps {
  type?: keyof typeof typeScale;
  color?: string;
  strong?: boolean;
  /** Digits of equal width, for readouts. */
  figures?: boolean;
}

/** All text in the app. */
export function Label({
  type = 'body',
  color = colors.text,
  strong,
  figures,
  style,
  ...text
}: LabelProps) {
  return (
    <Text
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
