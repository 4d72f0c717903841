import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { MapSurface } from '@/core/map/map-surface';
import { useTouchGesture } from '@/core/map/use-touch-gesture';
import type { WheelZoom } from '@/core/map/use-wheel-zoom';
import { colors } from '@/core/theme';
import { TABS } from '../../domain/draft';
import { useDrafts, useDrawing, useSession } from '../drawing-context';
import { InkOverlay } from '../overlay/ink-overlay';
import { PointerOverlay } from '../overlay/pointer-overlay';
import { collect, inactiveFeatures, spot } from './features';
import { dotStyles, ROUTE_LAYERS } from './layers';
import { useCollection, useRouteSources } from './use-route-sources';

/** The map with all three routes, and what is drawn over it meanwhile. */
export function DrawingMap() {
  const pointing = useSession(({ tool }) => tool === 'pointer');
  return (
    <>
      <RoutesOnMap />
      <InkOverlay />
      {pointing && <PointerOverlay />}
    </>
  );
}

function RoutesOnMap() {
  const { camera, live, marks, roads, session, touches } = useDrawing();
  const { activeTab, tabs } = useDrafts((state) => state);
  const lifted = useStore(live.state, (state) => state.lifted);
  const waiting = useStore(roads[activeTab]!.state, (queue) => queue.waiting);
  const highlight = useSession((state) => state.highlight);
  const locked = useSession(
    ({ tool, pickingMemo }) => tool === 'trace' && !pickingMemo,
  );
  // The marks thin out when a zoom has ended.
  useStore(camera.state, (state) => state.settledZoom);

  const { gesture, claim } = useTouchGesture(touches);
  useEffect(() => void (touches.claim = claim), [touches, claim]);
  const onWheel = useCallback<WheelZoom>(
    (levels, at) => {
      if (touches.isBusy()) return;
      camera.markTouched();
      camera.zoomBy(levels, {
        about: session.getState().tool === 'pointer' ? camera.focus() : at,
      });
    },
    [camera, session, touches],
  );

  const color = colors.routes[activeTab];
  const others = TABS.filter((tab) => tab !== activeTab);
  const sources = {
    'route-others': useCollection(
      [activeTab, ...others.map((tab) => tabs[tab]!.draft.segments)],
      () =>
        collect(
          others.flatMap((tab) =>
            inactiveFeatures(tabs[tab]!.draft, colors.routes[tab]),
          ),
        ),
    ),
    ...useRouteSources(marks(), { color, editable: true, lifted }),
    'route-spots': useCollection([highlight, ...waiting], () =>
      collect([
        ...waiting.map((point) => spot(point, dotStyles(color).waiting)),
        ...(highlight ? [spot(highlight, dotStyles(color).highlight)] : []),
      ]),
    ),
  };
  return (
    <MapSurface
      camera={camera}
      gesture={gesture}
      onWheel={onWheel}
      locked={locked}
      sources={sources}
      layers={ROUTE_LAYERS}
    />
  );
}
