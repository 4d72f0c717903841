import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { notices } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { size, space } from '@/core/theme';
import { Shimmer } from '@/core/ui/shimmer';
import { activeTabOf } from '../../domain/drafts';
import {
  useDrafts,
  useDrawing,
  useIsFindingRoad,
  useIsSheetOpen,
  useTools,
} from '../drawing-context';
import { Crosshair } from '../pointer/crosshair';
import { Pill } from './pill';

const words = strings.drawing;

/** What shows in the open map: a hint, road progress, and the crosshair. */
export function OpenMapNotes() {
  const pointing = useTools(({ tool }) => tool === 'pointer');
  const finding = useIsFindingRoad();
  const drawing = !useIsSheetOpen();
  return (
    <>
      <View style={styles.top}>
        {finding && <Shimmer label={words.road.finding} />}
        {drawing && <Hint />}
      </View>
      {drawing && pointing && <Crosshair />}
    </>
  );
}

function Hint() {
  const tool = useTools((state) => state.tool);
  const pickingMemo = useTools((state) => state.pickingMemo);
  const { learnt, tip } = useStore(useDrawing().hints.state);
  const empty = useDrafts(
    (state) => activeTabOf(state).draft.points.length === 0,
  );
  const toasting = useStore(notices, ({ current }) => current !== undefined);

  function choose() {
    if (pickingMemo) return words.hints.memo;
    if (empty || !learnt.includes(tool)) return words.hints[tool];
    return tip && (tip === 'zoom' ? words.hints.zoom : words.editingTips[tool]);
  }
  const hint = choose();
  return hint && !toasting && <Pill>{hint}</Pill>;
}

const styles = StyleSheet.create({
  top: {
    width: '100%',
    maxWidth: size.panel,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.small,
    paddingTop: space.small,
    pointerEvents: 'none',
  },
});
