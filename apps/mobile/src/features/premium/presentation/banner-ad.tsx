import { StyleSheet, View } from 'react-native';
import { colors } from '@/core/theme';
import { useIsPremium } from '@/features/account';
import { PlaceholderAd } from './placeholder-ad';

/** The app's one ad. It goes as soon as the server confirms premium. */
export function BannerAd() {
  if (useIsPremium()) return null;
  return (
    <View testID="banner-ad" style={styles.slot}>
      <PlaceholderAd />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: 50, backgroundColor: colors.field },
});
