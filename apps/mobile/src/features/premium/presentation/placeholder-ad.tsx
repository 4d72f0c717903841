import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Label } from '@/core/ui/label';

/** Stands where an ad vendor's 320 by 50 banner goes. */
export function PlaceholderAd() {
  return (
    <View style={styles.ad}>
      <Label type="footnote" color={colors.secondaryText}>
        {strings.premium.ad}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  ad: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
