import { pathOf, type Memo, type Route } from '@route-distance/contract';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createCamera, type Camera } from '@/core/map/camera';
import { CameraMap } from '@/core/map/camera-map';
import { MapChips } from '@/core/map/map-chips';
import { MapFrame } from '@/core/map/map-frame';
import { MapSurface } from '@/core/map/map-surface';
import { useTouchGesture } from '@/core/map/use-touch-gesture';
import type { WheelZoom } from '@/core/map/use-wheel-zoom';
import { colors, space } from '@/core/theme';
import { watchTaps } from '../../domain/gestures/watch-taps';
import { memosAt } from '../../domain/marks/memo-pins';
import { markRoute } from '../../domain/marks/route-marks';
import { ROUTE_LAYERS } from '../map/layers';
import { NOTHING, useRouteSources } from '../map/use-route-sources';
import { MemoList } from '../memos/memo-list';

/** A route on a read-only map, with `children` in the dock. */
export function RouteViewer({
  route,
  children,
}: {
  route: Route;
  children: ReactNode;
}) {
  const [camera] = useState(() => {
    const created = createCamera();
    created.fit(
      route.segments.length > 0 ? pathOf(route.segments) : route.points,
    );
    return created;
  });
  const [memos, setMemos] = useState<readonly Memo[]>([]);
  return (
    <MapFrame
      camera={camera}
      map={<ViewedMap route={route} camera={camera} onMemos={setMemos} />}
      overMap={<MapChips camera={camera} />}
      dock={
        <View style={{ gap: space.small, paddingBottom: space.small }}>
          {children}
        </View>
      }
    >
      {memos.length > 0 && (
        <MemoList memos={memos} onClose={() => setMemos([])} />
      )}
    </MapFrame>
  );
}

function ViewedMap({
  route,
  camera,
  onMemos,
}: {
  route: Route;
  camera: Camera;
  onMemos(memos: Memo[]): void;
}) {
  const zoom = useStore(camera.state, (state) => state.settledZoom);
  const marks = useMemo(() => markRoute(route, zoom), [route, zoom]);
  const taps = useMemo(
    () =>
      watchTaps(camera, (at) => onMemos(memosAt(route, camera.viewport(), at))),
    [camera, route, onMemos],
  );
  const onWheel = useCallback<WheelZoom>(
    (levels, about) => {
      camera.markTouched();
      camera.zoomBy(levels, { about });
    },
    [camera],
  );
  const sources = useRouteSources(marks, {
    color: colors.routes[0],
    editable: false,
  });
  return (
    <MapSurface gesture={useTouchGesture(taps).gesture} onWheel={onWheel}>
      <CameraMap
        camera={camera}
        sources={{
          ...sources,
          'route-others': NOTHING,
          'route-spots': NOTHING,
        }}
        layers={ROUTE_LAYERS}
      />
    </MapSurface>
  );
}
