import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/core/theme';
import { CrownIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';

/** The offer, or the membership that came of it. */
export function TermsCard({ title, terms }: { title: string; terms?: string }) {
  return (
    <View style={styles.card}>
      <CrownIcon size={28} color={colors.primaryText} />
      <View style={styles.words}>
        <Label type="headline">{title}</Label>
        {terms && (
          <Label type="footnote" color={colors.secondaryText}>
            {terms}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  words: { flex: 1 },
});
