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
import { measureRelief } from '../domain/relief';
import { sampleRoute } from '../domain/samples';
import { ElevationChart } from './elevation-chart';
import { ReliefFigures } from './relief-figures';
import { useHeights } from './use-heights';

const words = strings.elevation;
const OFFLINE = strings.failures.offline.body;

interface ElevationSheetProps {
  route: Route;
  /** Told of the spot to mark on the map, and of when there is none. */
  onScrub(point: Point | undefined): void;
  onClose(): void;
}

/** Keeps one height through its states, so the map above it stays still. */
export function ElevationSheet({ onClose, ...content }: ElevationSheetProps) {
  const { compact } = usePanelLayout();
  return (
    <Sheet noScrim title={words.title} onClose={onClose}>
      <View style={[styles.body, { minHeight: compact ? 138 : 190 }]}>
        <Content {...content} />
      </View>
    </Sheet>
  );
}

function Content({ route, onScrub }: Omit<ElevationSheetProps, 'onClose'>) {
  const samples = useMemo(() => sampleRoute(route), [route]);
  const { heightsM, error, offline, retry } = useHeights(samples);
  const relief = useMemo(
    () => samples && heightsM && measureRelief(heightsM, samples.stepM),
    [samples, heightsM],
  );

  if (samples && heightsM && relief) {
    return (
      <>
        {offline && (
          <Label role="status" type="footnote" color={colors.errorText}>
            {OFFLINE}
          </Label>
        )}
        <ElevationChart
          key={samples.hash}
          {...{ samples, heightsM, relief, onScrub }}
        />
        <ReliefFigures relief={relief} />
      </>
    );
  }
  if (samples && !heightsM && !error) return <Shimmer label={words.loading} />;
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
