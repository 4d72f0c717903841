import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { ActionButton } from '@/core/ui/action-button';
import { MountainSnowIcon, SaveIcon, ShareIcon } from '@/core/ui/icons';
import { Touchable } from '@/core/ui/touchable';
import {
  activeTabOf,
  EditActions,
  RouteDetail,
  SummaryCard,
  ToolBar,
  useDrafts,
  useLiveDistanceM,
} from '@/features/drawing';
import { EffortReadout } from '@/features/effort';
import type { Panel } from './panels';

const ROUTE_ACTIONS = [
  { panel: 'elevation', icon: MountainSnowIcon },
  { panel: 'save', icon: SaveIcon },
  { panel: 'share', icon: ShareIcon },
] as const;

/** The summary, the mode bar and the actions. */
export function Dock({ onOpen }: { onOpen(panel: Panel): void }) {
  const hasLeg = useDrafts(
    (state) => activeTabOf(state).draft.segments.length > 0,
  );
  return (
    <>
      <Touchable
        testID="summary"
        accessibilityHint={strings.home.summaryHint}
        onPress={() => onOpen('speed')}
      >
        <LiveSummary />
      </Touchable>
      <ToolBar />
      <View style={styles.actions}>
        <EditActions />
        {ROUTE_ACTIONS.map(({ panel, icon }) => (
          <ActionButton
            key={panel}
            testID={panel}
            icon={icon}
            label={strings.home[panel]}
            disabled={!hasLeg}
            onPress={() => onOpen(panel)}
          />
        ))}
      </View>
    </>
  );
}

const DETAIL = <RouteDetail />;

/** The only part of the screen that renders while a finger moves. */
function LiveSummary() {
  const distanceM = useLiveDistanceM();
  const mode = useDrafts((state) => activeTabOf(state).draft.mode);
  return (
    <SummaryCard distanceM={distanceM} detail={DETAIL}>
      <EffortReadout distanceM={distanceM} mode={mode} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
