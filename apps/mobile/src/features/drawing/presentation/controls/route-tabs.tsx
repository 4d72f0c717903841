import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, radius, size, space } from '@/core/theme';
import { Glass } from '@/core/ui/glass';
import { Label } from '@/core/ui/label';
import { Segmented } from '@/core/ui/segmented';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import { distanceToShow, TABS, type TabIndex } from '../../domain/draft';
import { useDrafts, useDrawing } from '../drawing-context';

/** Tabs A, B and C, each with its colour and distance. */
export function RouteTabs() {
  const { drafts } = useDrawing();
  const { compact } = usePanelLayout();
  const activeTab = useDrafts((state) => state.activeTab);
  return (
    <Glass style={[styles.bar, !compact && styles.framed]}>
      <Segmented
        tabs
        label={strings.drawing.tabs}
        options={OPTIONS}
        value={activeTab}
        onChange={drafts.select}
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
  const distance = useDrafts(({ tabs }) => {
    const metres = distanceToShow(tabs[tab]!.draft);
    return metres === undefined ? undefined : formatDistance(metres);
  });
  return (
    <View style={styles.face}>
      <View style={[styles.badge, { backgroundColor: colors.routes[tab] }]} />
      <Label type="footnote" strong figures style={styles.words}>
        {[strings.drawing.tabNames[tab], distance].join(' ').trim()}
      </Label>
    </View>
  );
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
