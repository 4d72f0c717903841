import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/core/theme';
import { CrownIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';

/** The offer, or the membership that came of it. */
export function TermsCard({ title, terms }: { title: string; terms?: string }) {
  return (
    <View style={styles.card}>
      <CrownIcon size={24} color={colors.primaryText} />
      <Label type="headline" style={styles.centred}>
        {title}
      </Label>
      {terms && (
        <Label
          type="footnote"
          color={colors.secondaryText}
          style={styles.centred}
        >
          {terms}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.hair,
    padding: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  centred: { maxWidth: '100%', textAlign: 'center' },
});
