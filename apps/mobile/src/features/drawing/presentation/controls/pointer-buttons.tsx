import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { strings } from '@/core/strings';
import { size, space } from '@/core/theme';
import { Button } from '@/core/ui/button';
import { Chip } from '@/core/ui/icon-button';
import { MoveIcon, Trash2Icon, XIcon } from '@/core/ui/icons';
import { useDrawing, useSession } from '../drawing-context';

const words = strings.drawing.pointer;

/** Add, and beside it what can be done to the vertex under the crosshair. */
export function PointerButtons() {
  const { pointer, camera, pickMemoPoint } = useDrawing();
  const pointing = useSession(({ tool }) => tool === 'pointer');
  const pickingMemo = useSession((session) => session.pickingMemo);
  const [over, carrying, closes] = useStore(
    pointer.state,
    useShallow((aim) => [
      aim.over !== undefined,
      aim.carried !== undefined,
      aim.closes,
    ]),
  );
  if (!pointing) return null;

  const main = pickingMemo
    ? {
        label: words.pin,
        onPress: () => pickMemoPoint(camera.focus(), camera.viewport()),
      }
    : carrying
      ? { label: words.place, onPress: pointer.place }
      : {
          label: words.add,
          testID: 'add',
          onPress: pointer.add,
          ...(closes && { 'aria-label': words.close }),
        };
  // The side slots keep their width, so that Add never moves under the thumb.
  return (
    <View style={styles.row}>
      <View style={styles.slot}>
        {over && (
          <Chip icon={MoveIcon} label={words.move} onPress={pointer.pickUp} />
        )}
      </View>
      <Button {...main} style={styles.main} />
      <View style={styles.slot}>
        {over && (
          <Chip
            icon={Trash2Icon}
            label={words.delete}
            onPress={pointer.remove}
          />
        )}
        {carrying && (
          <Chip
            icon={XIcon}
            label={strings.common.cancel}
            onPress={pointer.putBack}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.small,
    pointerEvents: 'box-none',
  },
  slot: { width: size.touch, pointerEvents: 'box-none' },
  main: { flex: 1, minHeight: size.touch, paddingHorizontal: space.hair },
});
