import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { radius, space } from '@/core/theme';
import { ActionButton } from '@/core/ui/action-button';
import { IconButton } from '@/core/ui/icon-button';
import {
  EllipsisIcon,
  MountainSnowIcon,
  SaveIcon,
  ShareIcon,
} from '@/core/ui/icons';
import { Touchable } from '@/core/ui/touchable';
import {
  activeTabOf,
  EditActions,
  ToolBar,
  useDrafts,
} from '@/features/drawing';
import { LiveSummary } from './live-summary';
import { usePanels } from './panels-context';

const ROUTE_ACTIONS = [
  { panel: 'elevation', icon: MountainSnowIcon },
  { panel: 'save', icon: SaveIcon },
  { panel: 'share', icon: ShareIcon },
] as const;

/** The summary, the mode bar and the actions. */
export function Dock() {
  const { open } = usePanels();
  const hasLeg = useDrafts(
    (state) => activeTabOf(state).draft.segments.length > 0,
  );
  return (
    <>
      <Touchable
        testID="summary"
        accessibilityHint={strings.home.summaryHint}
        onPress={() => open('speed')}
      >
        <LiveSummary />
      </Touchable>
      <View style={styles.tools}>
        <ToolBar />
        <IconButton
          testID="route-menu"
          icon={EllipsisIcon}
          label={strings.drawing.menu.open}
          onPress={() => open('routeMenu')}
          style={styles.menu}
        />
      </View>
      <View style={styles.actions}>
        <EditActions />
        {ROUTE_ACTIONS.map(({ panel, icon }) => (
          <ActionButton
            key={panel}
            testID={panel}
            icon={icon}
            label={strings.home[panel]}
            disabled={!hasLeg}
            onPress={() => open(panel)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.tiny },
  menu: { borderRadius: radius.card },
  // Seven thumbs' widths need all of a small phone's.
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
});
