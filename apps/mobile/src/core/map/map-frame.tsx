import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { colors, size, space } from '../theme';
import { CLIP } from '../ui/clip';
import { OverMap } from '../ui/sheet';
import { ToastHost } from '../ui/toast-host';
import { usePanelLayout } from '../ui/use-panel-layout';
import type { Camera } from './camera';
import { DockPanel } from './dock-panel';
import type { TouchReader } from './gestures/touch-reader';
import { visibleArea } from './map-layout';
import { MapSurface } from './map-surface';

interface MapFrameProps {
  camera: Camera;
  touches: TouchReader;
  /** Fills the screen. Mounted once the open area is known. */
  map: ReactNode;
  topBar?: ReactNode;
  /** Laid over the visible part of the map, within its gesture layer. */
  overMap: ReactNode;
  /** At the open map's foot, outside the gesture layer: no pinch starts on it. */
  aboveDock?: ReactNode;
  dock: ReactNode;
  /** Spans the dock's lower edge. */
  footer?: ReactNode;
  /** Sheets and dialogs. */
  children?: ReactNode;
}

/** A full-screen map under a top bar and a dock, with the rest left open. */
export function MapFrame(props: MapFrameProps) {
  const { camera } = props;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { wide, gutter } = usePanelLayout();
  const measured = useStore(
    camera.state,
    ({ viewport, openArea }) => viewport.width > 0 && openArea.width > 0,
  );
  const bar = (
    <View
      style={[
        styles.top,
        {
          paddingTop: top + gutter,
          paddingLeft: wide ? 0 : left + gutter,
          paddingRight: right + gutter,
        },
      ]}
    >
      {props.topBar}
    </View>
  );
  const panel = (
    <DockPanel camera={camera} footer={props.footer}>
      {props.dock}
    </DockPanel>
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
      {measured && (
        <MapSurface camera={camera} touches={props.touches} map={props.map}>
          <VisibleArea camera={camera}>{props.overMap}</VisibleArea>
        </MapSurface>
      )}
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
        {props.aboveDock}
        <ToastHost style={styles.toast} />
      </View>
      {wide ? (
        <View style={[styles.side, { width: size.panel + right }]}>
          {bar}
          {panel}
        </View>
      ) : (
        panel
      )}
      <OverMap value={camera.setSheet}>{props.children}</OverMap>
    </View>
  );
}

function VisibleArea(props: { camera: Camera; children: ReactNode }) {
  const { x, y, width, height } = useStore(
    props.camera.state,
    useShallow(visibleArea),
  );
  return (
    <View style={[styles.visible, { left: x, top: y, width, height }]}>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, ...CLIP, backgroundColor: colors.land },
  row: { flexDirection: 'row' },
  top: { alignItems: 'center', pointerEvents: 'box-none' },
  // With large text a toast is taller than the open map, and stays on top.
  open: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  visible: { position: 'absolute', pointerEvents: 'box-none' },
  toast: { position: 'absolute', top: 0, left: 0, right: 0 },
  side: {
    maxWidth: '55%',
    justifyContent: 'space-between',
    gap: space.small,
    pointerEvents: 'box-none',
  },
});
