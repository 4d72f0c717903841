import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { size, space } from '@/core/theme';
import { Shimmer } from '@/core/ui/shimmer';
import { activeTabOf } from '../../domain/drafts';
import { useDrafts, useDrawing, useSession } from '../drawing-context';
import { Crosshair } from './crosshair';
import { Pill } from './pill';

/** What shows in the open map: a hint, road progress, and the crosshair. */
export function OpenMapNotes() {
  const { roads, live } = useDrawing();
  const tool = useSession((session) => session.tool);
  const pickingMemo = useSession((session) => session.pickingMemo);
  const empty = useDrafts(
    (state) => activeTabOf(state).draft.points.length === 0,
  );
  const inking = useStore(live.state, ({ ink }) => empty && ink !== undefined);
  const finding = useStore(
    roads[useDrafts((state) => state.activeTab)]!.state,
    ({ waiting }) => waiting.length > 0,
  );
  const hint = pickingMemo ? 'memo' : empty && !inking && tool;
  return (
    <>
      <View style={styles.top}>
        {finding && <Shimmer label={strings.drawing.road.finding} />}
        {hint && <Pill>{strings.drawing.hints[hint]}</Pill>}
      </View>
      {tool === 'pointer' && <Crosshair />}
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    width: '100%',
    maxWidth: size.panel,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingTop: space.small,
    pointerEvents: 'none',
  },
});
