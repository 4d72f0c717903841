import { memo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { colors } from '@/core/theme';
import type { Heights } from '../domain/heights';
import type { HeightSummary } from '../domain/height-summary';
import { chartPaths, heightTicks, type ChartScale } from './chart-geometry';

interface ChartDrawingProps {
  heightsM: Heights;
  summary: HeightSummary;
  scale: ChartScale;
}

/** The grid, slope fills and line. Scrubbing never draws them again. */
export const ChartDrawing = memo(function ChartDrawing({
  heightsM,
  summary,
  scale,
}: ChartDrawingProps) {
  const { line, fills } = chartPaths(heightsM, summary, scale);
  const width = scale.x(heightsM.length - 1);
  return (
    <Svg width={width} height={scale.floor}>
      {heightTicks(summary)
        .map(scale.y)
        .map((y, i) => (
          <Line key={i} x2={width} y1={y} y2={y} stroke={colors.barBorder} />
        ))}
      {fills.map(
        (fill, i) =>
          fill !== '' && <Path key={i} d={fill} fill={colors.slopes[i]} />,
      )}
      <Path
        d={line}
        fill="none"
        stroke={colors.secondaryText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
