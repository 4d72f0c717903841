import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { Button, type ButtonProps } from './button';
import type { Icon } from './icons';
import { Label } from './label';

interface MessageProps {
  icon: Icon;
  text: string;
  action?: ButtonProps;
}

/** An empty or error state: what is the matter, and what to do next. */
export function Message({ icon: Glyph, text, action }: MessageProps) {
  return (
    <View style={styles.message}>
      <Glyph size={32} color={colors.secondaryText} />
      <Label role="status" color={colors.secondaryText} style={styles.text}>
        {text}
      </Label>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: space.medium, padding: space.gutter },
  text: { textAlign: 'center' },
  action: { alignSelf: 'stretch' },
});
