import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, radius, size, space, tintOf } from '@/core/theme';
import { Glass } from '@/core/ui/glass';
import { Label } from '@/core/ui/label';
import { Segmented } from '@/core/ui/segmented';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import { TABS, type TabIndex } from '../../domain/draft';
import {
  liveDistanceM,
  useDrafts,
  useDrawing,
  useLiveFigure,
} from '../drawing-context';

/** Tabs A, B and C, each with its colour and distance. */
export function RouteTabs() {
  const { selectTab, camera } = useDrawing();
  const typing = useStore(camera.state, ({ sheet }) => sheet?.pinned);
  const { compact } = usePanelLayout();
  const activeTab = useDrafts((state) => state.activeTab);
  return (
    <Glass style={[styles.bar, !compact && styles.framed]}>
      <Segmented
        tabs
        label={strings.drawing.tabs}
        options={OPTIONS}
        value={activeTab}
        onChange={selectTab}
        tint={tintOf(colors.routes[activeTab])}
        disabled={typing}
        style={styles.track}
      />
    </Glass>
  );
}

// Each face follows its own route, so an edit renders no more than that.
const OPTIONS = TABS.map((tab) => ({
  value: tab,
  testID: `tab-${strings.drawing.tabNames[tab]!.toLowerCase()}`,
  content: <TabFace tab={tab} />,
}));

function TabFace({ tab }: { tab: TabIndex }) {
  return (
    <View style={styles.face}>
      <View style={[styles.badge, { backgroundColor: colors.routes[tab] }]} />
      <Label onControl type="footnote" strong figures style={styles.words}>
        <TabWords tab={tab} />
      </Label>
    </View>
  );
}

function TabWords({ tab }: { tab: TabIndex }) {
  const metres = useLiveFigure((live, drafts) =>
    liveDistanceM(live, drafts, tab),
  );
  const name = strings.drawing.tabNames[tab];
  return metres === undefined ? name : `${name} ${formatDistance(metres)}`;
}

const styles = StyleSheet.create({
  bar: { flex: 1, borderRadius: radius.card },
  framed: {
    minHeight: size.topBar,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.barBorder,
  },
  track: { flexGrow: 1, backgroundColor: 'transparent' },
  face: { maxWidth: '100%', alignItems: 'center', gap: space.hair },
  badge: {
    width: 22,
    height: 6,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.page,
  },
  words: { maxWidth: '100%', textAlign: 'center' },
});
