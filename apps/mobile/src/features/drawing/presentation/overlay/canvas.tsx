import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Line } from '../../domain/live';
import { LINE_WIDTH } from '../map/layers';
import { toSvgPath } from './svg-path';

/** A clear sheet over the whole map, which takes no touches. */
export function Canvas({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

export function Stroke({
  lines,
  color,
  dashed,
}: {
  lines: readonly Line[];
  color: string;
  dashed?: boolean;
}) {
  return (
    <Path
      d={lines.map(toSvgPath).join('')}
      fill="none"
      stroke={color}
      strokeWidth={dashed ? 3 : LINE_WIDTH}
      strokeDasharray={dashed ? '6 8' : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
