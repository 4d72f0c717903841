import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { strings } from '../strings';
import { colors, size } from '../theme';

/** The thin bar that shows that something is under way. */
export function Shimmer({
  label = strings.common.loading,
}: {
  label?: string;
}) {
  const [translateX] = useState(() => new Animated.Value(-GLINT));
  useEffect(() => {
    const sweep = Animated.loop(
      Animated.timing(translateX, {
        toValue: size.page,
        duration: 1200,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    sweep.start();
    return () => sweep.stop();
  }, [translateX]);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.bar}>
      <Animated.View style={[styles.glint, { transform: [{ translateX }] }]} />
    </View>
  );
}

const GLINT = 140;

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  glint: { width: GLINT, height: 4, backgroundColor: colors.primary },
});
