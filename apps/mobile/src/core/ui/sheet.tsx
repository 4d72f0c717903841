import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapSheet } from '../map/map-layout';
import { colors, motionMs, radius, size, space } from '../theme';
import { CLIP } from './clip';
import { Glass } from './glass';
import { useRepeatGuard } from './repeat-guard';
import { TitleCard } from './title-card';
import { TitleRow } from './title-row';
import { ToastHost } from './toast-host';
import { Touchable } from './touchable';
import { useBackKey } from './use-back-key';
import { useKeyboardPt, useKeyboardPutAway } from './use-keyboard';
import { useNoBrowserGestures } from './use-no-browser-gestures';
import { usePanelLayout } from './use-panel-layout';

/** Lets a text field know that the sheet must rise with the keyboard. */
export const InSheet = createContext(false);

/** Tells a map of the sheet on it. Such a sheet has no scrim. */
export const OverMap = createContext<
  ((sheet: MapSheet | undefined) => void) | undefined
>(undefined);

const HANDLE = { width: 36, height: 5 };
const GRIP_PT = HANDLE.height + 2 * space.small;

interface SheetProps {
  title: string;
  /** Asks the owner to unmount the sheet. */
  onClose(): void;
  /** Has a compact title row, and leaves much of the map in view. */
  low?: boolean;
  /** In a low sheet's title row: the figure that the sheet changes. */
  figure?: ReactNode;
  /** A tap on the map is for the sheet, and does not close it. */
  takesTaps?: boolean;
  /** Cannot be swiped away; for a sheet that holds typed text. */
  pinned?: boolean;
  children: ReactNode;
}

/** A sheet as tall as its content. Mount it last in a full-screen view. */
export function Sheet(props: SheetProps) {
  const { title, onClose, low, figure, takesTaps, pinned, children } = props;
  const insets = useSafeAreaInsets();
  const { wide, gutter } = usePanelLayout();
  const { height } = useWindowDimensions();
  const tellMap = useContext(OverMap);
  const [contentPt, setContentPt] = useState(0);
  const clearOfTabs = tellMap && !pinned ? gutter + size.topBar : 0;
  const topInset = insets.top + space.small + clearOfTabs;
  // After a resize, the library leaves a sheet that would fill it off screen.
  const roomPt = height - topInset - 1;
  const mostPt = low && !wide ? height * 0.6 : roomPt;
  const raisedPt = Math.min(mostPt, contentPt + GRIP_PT) + useKeyboardPt();
  const heightPt = wide || contentPt === 0 ? 0 : Math.min(roomPt, raisedPt);
  const close = useEffectEvent(onClose);
  useBackKey(onClose);
  useRepeatGuard();
  useKeyboardPutAway();
  useLayoutEffect(() => {
    const dismiss = takesTaps ? undefined : () => close();
    tellMap?.({ heightPt, pinned, dismiss });
  }, [tellMap, heightPt, pinned, takesTaps]);
  useLayoutEffect(() => () => tellMap?.(undefined), [tellMap]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!tellMap}
      style={styles.layer}
    >
      {!tellMap && (
        <>
          <Touchable
            aria-hidden
            role="none"
            tabIndex={-1}
            onPress={onClose}
            style={styles.scrim}
          />
          <ToastHost style={[styles.toast, { top: insets.top }]} />
        </>
      )}
      <View
        style={[
          styles.column,
          wide && [styles.card, { width: size.panel + insets.right }],
        ]}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={topInset}
          maxDynamicContentSize={mostPt}
          containerStyle={wide && { marginRight: insets.right + gutter }}
          enablePanDownToClose={!pinned}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          // Leaves clipping to the layer above.
          detached
          enableOverDrag={false}
          backgroundComponent={Background}
          handleComponent={Handle}
          // The library reports no close if a layout cuts its slide short.
          onAnimate={(_, toIndex) => toIndex < 0 && onClose()}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_: number, pt: number) => setContentPt(pt)}
            contentContainerStyle={{
              gap: low ? space.small : space.medium,
              paddingHorizontal: space.gutter,
              paddingBottom: insets.bottom + space.gutter,
            }}
          >
            {low ? (
              <TitleRow {...{ title, figure, onClose }} />
            ) : (
              <TitleCard title={title} onClose={onClose} />
            )}
            <InSheet value>{children}</InSheet>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

const ANIMATION = { duration: motionMs.sheet };

/** It ignores the library's `pointerEvents`, to keep touches from the map. */
function Background({ style }: BottomSheetBackgroundProps) {
  return <Glass style={[style, styles.background]} />;
}

function Handle() {
  const grip = useRef<View>(null);
  useNoBrowserGestures(grip);
  return (
    <View ref={grip} style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, ...CLIP, pointerEvents: 'box-none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  column: { flex: 1, pointerEvents: 'box-none' },
  card: { maxWidth: '55%', alignSelf: 'flex-end' },
  toast: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { alignItems: 'center', paddingVertical: space.small },
  handle: {
    ...HANDLE,
    borderRadius: 3,
    backgroundColor: colors.barBorder,
  },
});
