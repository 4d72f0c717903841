import type { Point, Route } from '@route-distance/contract';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFailure, failureOf } from '@/core/errors/failure';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import {
  CircleAlertIcon,
  MountainSnowIcon,
  WifiOffIcon,
} from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { Message } from '@/core/ui/message';
import { Sheet } from '@/core/ui/sheet';
import { Shimmer } from '@/core/ui/shimmer';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import { measureHeights } from '../domain/route-heights';
import { sampleRoute } from '../domain/samples';
import { AccuracyNote } from './accuracy-note';
import { ElevationChart } from './elevation-chart';
import { SummaryFigures } from './summary-figures';
import { useHeights } from './use-heights';

const words = strings.elevation;
const OFFLINE = strings.failures.offline.body;

interface ElevationSheetProps {
  route: Route;
  /** A new object for each tap on the line; the cursor moves to it. */
  tapped?: { alongM: number };
  /** Told of the spot to mark on the map, and of when there is none. */
  onScrub(point: Point | undefined): void;
  onClose(): void;
}

/** Keeps one height through its states, so the map above it stays still. */
export function ElevationSheet({ onClose, ...content }: ElevationSheetProps) {
  const { compact } = usePanelLayout();
  return (
    <Sheet low takesTaps title={words.title} onClose={onClose}>
      <View style={[styles.body, { minHeight: compact ? 159 : 211 }]}>
        <Content {...content} />
      </View>
    </Sheet>
  );
}

function Content({
  route,
  tapped,
  onScrub,
}: Omit<ElevationSheetProps, 'onClose'>) {
  const samples = useMemo(() => sampleRoute(route), [route]);
  const { ground, error, offline, retry } = useHeights(samples);
  const chart = useMemo(
    () => samples && ground && measureHeights(samples, ground),
    [samples, ground],
  );

  if (chart) {
    return (
      <>
        {offline && (
          <Label role="status" type="footnote" color={colors.errorText}>
            {OFFLINE}
          </Label>
        )}
        <ElevationChart
          key={chart.samples.hash}
          {...chart}
          tapped={tapped}
          onScrub={onScrub}
        />
        <SummaryFigures summary={chart.summary} />
        <AccuracyNote {...chart.spacing} />
      </>
    );
  }
  if (samples && !ground && !error) return <Shimmer label={words.loading} />;
  if (offline) return <Message icon={WifiOffIcon} text={OFFLINE} />;
  if (error) {
    return (
      <Message
        icon={CircleAlertIcon}
        text={describeFailure(failureOf(error)).body}
        action={{ label: strings.common.retry, tone: 'plain', onPress: retry }}
      />
    );
  }
  const text = samples ? words.noData : words.noRoute;
  return <Message icon={MountainSnowIcon} text={text} />;
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: space.small },
});
