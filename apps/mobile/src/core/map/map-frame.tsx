import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors, radius, size, space } from '../theme';
import { CLIP } from '../ui/clip';
import { Glass } from '../ui/glass';
import { usePanelLayout } from '../ui/use-panel-layout';
import type { Camera } from './camera';

interface MapFrameProps {
  camera: Camera;
  /** Fills the screen. Mounted once the open area is known. */
  map: ReactNode;
  topBar?: ReactNode;
  /** Laid over the open part of the map. */
  overMap: ReactNode;
  dock: ReactNode;
  /** Spans the dock's lower edge. */
  footer?: ReactNode;
  /** Sheets and dialogs. */
  children?: ReactNode;
}

/** A full-screen map under a top bar and a dock, with the rest left open. */
export function MapFrame({
  camera,
  map,
  topBar,
  overMap,
  dock,
  footer,
  children,
}: MapFrameProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { wide, compact } = usePanelLayout();
  const measured = useStore(
    camera.state,
    ({ viewport, openArea }) => viewport.width > 0 && openArea.width > 0,
  );
  const gutter = compact ? space.small : space.gutter;
  const bar = (
    <View
      style={[
        styles.top,
        {
          paddingTop: top + gutter,
          paddingLeft: left + gutter,
          paddingRight: right + gutter,
        },
      ]}
    >
      {topBar}
    </View>
  );
  const panel = (
    <Glass
      style={
        wide
          ? [
              styles.card,
              { marginBottom: bottom + gutter, marginRight: right + gutter },
            ]
          : [styles.sheet, compact && styles.tight, { paddingBottom: bottom }]
      }
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={{
          padding: gutter,
          paddingBottom: space.tiny,
          gap: compact ? space.tiny : space.small,
        }}
      >
        {dock}
      </ScrollView>
      {footer}
    </Glass>
  );

  // The open area is a direct child, so that its layout is in map coordinates.
  return (
    <View
      role="main"
      style={[styles.screen, wide && styles.row]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && camera.resize(layout)
      }
    >
      {measured && map}
      {!wide && bar}
      <View
        testID="open-map"
        style={[
          styles.open,
          wide && { marginLeft: left, marginTop: top, marginBottom: bottom },
        ]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && camera.setOpenArea(layout)
        }
      >
        {overMap}
      </View>
      {wide ? (
        <View style={[styles.side, { width: size.panel + right }]}>
          <View
            style={[
              styles.open,
              styles.sideTop,
              { marginLeft: -left - gutter },
            ]}
          >
            {bar}
          </View>
          {panel}
        </View>
      ) : (
        panel
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, ...CLIP, backgroundColor: colors.land },
  row: { flexDirection: 'row' },
  top: { alignItems: 'center', pointerEvents: 'box-none' },
  open: { flex: 1, pointerEvents: 'box-none' },
  side: {
    maxWidth: '55%',
    justifyContent: 'space-between',
    gap: space.small,
    pointerEvents: 'box-none',
  },
  sideTop: { flex: 0, flexBasis: 'auto', flexShrink: 0 },
  sheet: {
    maxHeight: '55%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tight: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  card: { flexShrink: 1, borderRadius: radius.dialog },
});
