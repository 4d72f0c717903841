import type { Point } from '@route-distance/contract';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, space, typeScale } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import type { RouteHeights } from '../domain/route-heights';
import { ChartAxis } from './chart-axis';
import { ChartCursor } from './chart-cursor';
import { ChartDrawing } from './chart-drawing';
import { chartScale, heightTicks } from './chart-geometry';
import { formatHeight, formatSlope } from './format-heights';
import { Scrubber } from './scrubber';

const words = strings.elevation;

interface ElevationChartProps extends RouteHeights {
  tapped?: { alongM: number };
  onScrub(point: Point | undefined): void;
}

/** Height against distance. The scrubbed spot stays when the finger lifts. */
export function ElevationChart(props: ElevationChartProps) {
  const { samples, heightsM, summary, tapped } = props;
  const { compact } = usePanelLayout();
  const { fontScale } = useWindowDimensions();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [index, setIndex] = useState<number>();
  const [seenTap, setSeenTap] = useState(tapped);
  if (tapped && tapped !== seenTap) {
    setSeenTap(tapped);
    setIndex(Math.round(tapped.alongM / samples.stepM) || 0);
  }
  // Half a label's height puts each grid line level with its label.
  const inset = (typeScale.caption.lineHeight * fontScale) / 2;
  const scale = useMemo(
    () => chartScale(summary, box, inset),
    [summary, box, inset],
  );

  const spot = index === undefined ? undefined : samples.points[index];
  const mark = useEffectEvent(props.onScrub);
  useEffect(() => mark(spot), [spot]);
  useEffect(() => () => mark(undefined), []);

  const heightM = heightsM[index ?? 0] ?? null;
  const reading = describeSample(props, index ?? 0);
  const hint = heightsM.includes(null) ? words.gapsHint : words.hint;
  return (
    <View style={styles.chart}>
      <Label
        type="footnote"
        figures={Boolean(spot)}
        color={spot ? colors.text : colors.secondaryText}
      >
        {spot ? reading : hint}
      </Label>
      <View style={[styles.plot, { minHeight: compact ? 64 : 112 }]}>
        <ChartAxis upright labels={heightTicks(summary).map(formatHeight)} />
        <Scrubber
          width={box.width}
          lastIndex={heightsM.length - 1}
          index={index}
          valueText={reading}
          onPick={setIndex}
          onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
        >
          <ChartDrawing heightsM={heightsM} summary={summary} scale={scale} />
          {index !== undefined && (
            <ChartCursor
              x={scale.x(index)}
              y={heightM === null ? null : scale.y(heightM)}
            />
          )}
        </Scrubber>
      </View>
      <View style={[styles.distances, { minWidth: box.width }]}>
        <ChartAxis
          labels={[0, samples.lengthM / 2, samples.lengthM].map(formatDistance)}
        />
      </View>
    </View>
  );
}

/** "At 1.20 km · Height 84 m · Gradient ↓6%". */
function describeSample(
  { samples, heightsM, summary: { gradients } }: ElevationChartProps,
  index: number,
): string {
  const heightM = heightsM[index] ?? null;
  const gradient = gradients[index] ?? gradients[index - 1] ?? null;
  return [
    words.at(formatDistance(index * samples.stepM)),
    heightM === null ? words.unknown : words.height(formatHeight(heightM)),
    ...(gradient === null ? [] : [words.gradient(formatSlope(gradient))]),
  ].join(' · ');
}

const styles = StyleSheet.create({
  chart: { gap: space.hair },
  distances: { alignSelf: 'flex-end' },
  plot: { flexDirection: 'row', gap: space.tiny },
});
