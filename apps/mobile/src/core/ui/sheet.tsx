import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motionMs, radius, size, space } from '../theme';
import { CLIP } from './clip';
import { Glass } from './glass';
import { TitleCard } from './title-card';
import { useBackKey } from './use-back-key';
import { usePanelLayout } from './use-panel-layout';

/** Lets a text field know that the sheet must rise with the keyboard. */
export const InSheet = createContext(false);

interface SheetProps {
  title: string;
  /** Asks the owner to unmount the sheet. */
  onClose(): void;
  /** Leaves the map behind it clear and usable, and half of it in view. */
  noScrim?: boolean;
  /** Cannot be swiped away; for a sheet that holds typed text. */
  pinned?: boolean;
  children: ReactNode;
}

/** A sheet as tall as its content. Mount it last in a full-screen view. */
export function Sheet({
  title,
  onClose,
  noScrim,
  pinned,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { wide } = usePanelLayout();
  const { height } = useWindowDimensions();
  useBackKey(onClose);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!noScrim}
      style={styles.layer}
    >
      {!noScrim && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.scrim}
        />
      )}
      <View
        style={[
          styles.column,
          wide && [styles.card, { marginRight: insets.right + space.gutter }],
        ]}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={insets.top + space.small}
          maxDynamicContentSize={noScrim && !wide ? height / 2 : undefined}
          enablePanDownToClose={!pinned}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          // Leaves clipping to the layer above.
          detached
          enableOverDrag={false}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              ...styles.content,
              paddingBottom: insets.bottom + space.gutter,
            }}
          >
            <TitleCard title={title} onClose={onClose} />
            <InSheet value>{children}</InSheet>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

const ANIMATION = { duration: motionMs.sheet };

function Background({ style }: BottomSheetBackgroundProps) {
  return <Glass style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, ...CLIP, pointerEvents: 'box-none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  column: { flex: 1, pointerEvents: 'box-none' },
  card: { width: size.panel, maxWidth: '60%', alignSelf: 'flex-end' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { alignItems: 'center', paddingVertical: space.small },
  handle: {
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.barBorder,
  },
  content: { gap: space.medium, paddingHorizontal: space.gutter },
});
