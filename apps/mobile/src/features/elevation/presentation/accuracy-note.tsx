import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { Label } from '@/core/ui/label';
import type { Spacing } from '../domain/height-summary';
import { SlopeKey } from './slope-key';

const words = strings.elevation;

/** Gives the samples' spacing once they can step over a post, and so a summit. */
export function AccuracyNote({ stepM, postSpacingM }: Spacing) {
  return (
    <View style={styles.row}>
      <Label type="caption" color={colors.secondaryText} style={styles.text}>
        {stepM > postSpacingM
          ? words.sparse(formatDistance(stepM))
          : words.approximate}
      </Label>
      <SlopeKey />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  text: { flex: 1 },
});
