import { StyleSheet, View } from 'react-native';
import { colors } from '@/core/theme';

const DOT = 12;

/** Marks the scrubbed sample. In a gap it has no dot. */
export function ChartCursor({ x, y }: { x: number; y: number | null }) {
  return (
    <View style={[styles.line, { transform: [{ translateX: x }] }]}>
      {y !== null && (
        <View style={[styles.dot, { transform: [{ translateY: y }] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.text,
  },
  dot: {
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
});
