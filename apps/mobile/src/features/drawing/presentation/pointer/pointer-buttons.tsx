import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { strings } from '@/core/strings';
import { radius, size, space } from '@/core/theme';
import { ActionButton } from '@/core/ui/action-button';
import { Button } from '@/core/ui/button';
import { Glass } from '@/core/ui/glass';
import { MoveIcon, Trash2Icon, XIcon } from '@/core/ui/icons';
import { noteChangeUnderPress } from '@/core/ui/repeat-guard';
import { useDrawing, useIsSheetOpen, useTools } from '../drawing-context';

const words = strings.drawing.pointer;

/** For a press after which its button has another job, or another point. */
const once = (act: () => void) => () => {
  noteChangeUnderPress();
  act();
};

/** Add, between what can be done to the point under the crosshair. */
export function PointerButtons() {
  const { pointer, pickMemoAtCrosshair } = useDrawing();
  const pointing = useTools(({ tool }) => tool === 'pointer');
  const pickingMemo = useTools((state) => state.pickingMemo);
  const [over, carrying, snap] = useStore(
    pointer.state,
    useShallow((aim) => [aim.over?.kind, aim.carrying, aim.snap]),
  );
  if (useIsSheetOpen() || !pointing) return null;

  const main = pickingMemo
    ? { label: words.pin, onPress: pickMemoAtCrosshair }
    : carrying
      ? { label: words.place, onPress: once(pointer.place) }
      : {
          label: words.add,
          testID: 'add',
          onPress: pointer.add,
          ...(snap === 'start' && { 'aria-label': words.close }),
        };
  const right = carrying
    ? {
        icon: XIcon,
        label: strings.common.cancel,
        onPress: once(pointer.putBack),
      }
    : {
        icon: Trash2Icon,
        label: words.delete,
        disabled: over !== 'vertex',
        onPress: once(pointer.remove),
      };
  return (
    <View style={styles.between}>
      <Glass style={styles.bar}>
        <ActionButton
          icon={MoveIcon}
          label={words.move}
          disabled={!over}
          onPress={pointer.pickUp}
          style={styles.side}
        />
        <Button {...main} style={styles.main} />
        <ActionButton {...right} style={styles.side} />
      </Glass>
    </View>
  );
}

const CHIP_COLUMN = size.touch + 2 * space.small;

const styles = StyleSheet.create({
  between: {
    position: 'absolute',
    left: CHIP_COLUMN,
    right: CHIP_COLUMN,
    bottom: space.small,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 270,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
  },
  side: { flexGrow: 1, minWidth: size.button },
  main: { flexGrow: 3, minWidth: 92, paddingHorizontal: space.hair },
});
