import type { Point } from '@route-distance/contract';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, space, typeScale } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import type { Heights } from '../domain/heights';
import type { Relief } from '../domain/relief';
import type { Samples } from '../domain/samples';
import { ChartAxis } from './chart-axis';
import { ChartCursor } from './chart-cursor';
import { ChartDrawing } from './chart-drawing';
import { chartScale, heightTicks } from './chart-geometry';
import { formatHeight, formatSlope } from './figures';
import { Scrubber } from './scrubber';
import { SlopeKey } from './slope-key';

const words = strings.elevation;

interface ElevationChartProps {
  samples: Samples;
  heightsM: Heights;
  relief: Relief;
  onScrub(point: Point | undefined): void;
}

/** Height against distance. The scrubbed spot stays when the finger lifts. */
export function ElevationChart(props: ElevationChartProps) {
  const { samples, heightsM, relief } = props;
  const { compact } = usePanelLayout();
  const { fontScale } = useWindowDimensions();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [index, setIndex] = useState<number>();
  // Half a label's height puts each grid line level with its label.
  const inset = (typeScale.caption.lineHeight * fontScale) / 2;
  const scale = useMemo(
    () => chartScale(relief, box, inset),
    [relief, box, inset],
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
      <View style={styles.caption}>
        <Label
          type="footnote"
          strong={Boolean(spot)}
          figures={Boolean(spot)}
          color={spot ? colors.text : colors.secondaryText}
          style={styles.reading}
        >
          {spot ? reading : hint}
        </Label>
        <SlopeKey />
      </View>
      <View style={[styles.plot, { minHeight: compact ? 64 : 112 }]}>
        <ChartAxis upright labels={heightTicks(relief).map(formatHeight)} />
        <Scrubber
          width={box.width}
          lastIndex={heightsM.length - 1}
          index={index}
          valueText={reading}
          onPick={setIndex}
          onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
        >
          <ChartDrawing heightsM={heightsM} relief={relief} scale={scale} />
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

/** "1.20 km · 84 m · ↓6.2%", with the gradient of the stretch ahead. */
function describeSample(
  { samples, heightsM, relief: { gradients } }: ElevationChartProps,
  index: number,
): string {
  const heightM = heightsM[index] ?? null;
  const gradient = gradients[index] ?? gradients[index - 1] ?? null;
  return [
    formatDistance(index * samples.stepM),
    heightM === null ? words.unknown : formatHeight(heightM),
    ...(gradient === null ? [] : [formatSlope(gradient)]),
  ].join(' · ');
}

const styles = StyleSheet.create({
  chart: { gap: space.hair },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  reading: { flex: 1 },
  distances: { alignSelf: 'flex-end' },
  plot: { flexDirection: 'row', gap: space.tiny },
});
