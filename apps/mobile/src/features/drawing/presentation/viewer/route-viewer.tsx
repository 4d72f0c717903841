import type { Memo, Route } from '@route-distance/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createCamera, type Camera } from '@/core/map/camera';
import { CameraMap } from '@/core/map/camera-map';
import { startPress } from '@/core/map/gestures/press';
import { createTouchReader } from '@/core/map/gestures/touch-reader';
import { MapButtons } from '@/core/map/map-buttons';
import { MapFrame } from '@/core/map/map-frame';
import { MapGapNote } from '@/core/map/map-gap-note';
import { colors, space } from '@/core/theme';
import { wholePath } from '../../domain/draft';
import { indexLine } from '../../domain/line/line-index';
import { memosAt } from '../../domain/marks/memo-pins';
import { createRouteMarker } from '../../domain/marks/route-marks';
import { ROUTE_LAYERS } from '../map/layers';
import { createRouteSources, NOTHING } from '../map/route-sources';
import { MemoList } from '../memos/memo-list';
import { useMemoMarkers } from '../memos/memo-markers';

interface RouteViewerProps {
  /** Give another route another `key`. */
  route: Route;
  children: ReactNode;
}

/** A route on a read-only map, with `children` in the dock. */
export function RouteViewer({ route, children }: RouteViewerProps) {
  const [memos, setMemos] = useState<readonly Memo[]>([]);
  const [{ camera, touches }] = useState(() => {
    const camera = createCamera();
    camera.fit(wholePath(route));
    const touches = createTouchReader(camera, {
      begin: (from) =>
        startPress(camera, from, {
          tap: () => setMemos(memosAt(route, camera.viewport(), from)),
        }),
    });
    return { camera, touches };
  });
  return (
    <MapFrame
      camera={camera}
      touches={touches}
      map={<ViewedMap route={route} camera={camera} />}
      overMap={
        <>
          <MapGapNote stays camera={camera} />
          <MapButtons camera={camera} />
        </>
      }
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

function ViewedMap({ route, camera }: { route: Route; camera: Camera }) {
  const [markRoute] = useState(createRouteMarker);
  const line = useMemo(() => indexLine(route), [route]);
  const [sourcesOf] = useState(createRouteSources);
  const sources = sourcesOf(
    useStore(camera.state, ({ settled }) => markRoute(line, settled)),
    { color: colors.routes[0], editable: false },
  );
  return (
    <CameraMap
      camera={camera}
      sources={{ ...sources, 'route-others': NOTHING, 'route-spots': NOTHING }}
      layers={ROUTE_LAYERS}
      markers={useMemoMarkers(route, camera)}
    />
  );
}
