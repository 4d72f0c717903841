import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../theme';

/**
 * A frosted panel. Android cannot blur the map, so there it is denser. There,
 * only a background keeps a touch from the map's gesture below.
 */
export function Glass({ style, children, ...view }: ViewProps) {
  return (
    <View {...view} style={[styles.panel, style]}>
      {Platform.OS === 'ios' && (
        <>
          <BlurView tint="light" intensity={40} style={styles.fill} />
          <View style={[styles.fill, styles.tint]} />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    ...Platform.select({
      android: { backgroundColor: colors.solidGlass },
      web: { backgroundColor: colors.glass, backdropFilter: 'blur(15px)' },
    }),
  },
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tint: { backgroundColor: colors.glass },
});
