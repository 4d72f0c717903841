import { useCallback, useEffect } from 'react';
import { MapSurface } from '@/core/map/map-surface';
import { useTouchGesture } from '@/core/map/use-touch-gesture';
import type { WheelZoom } from '@/core/map/use-wheel-zoom';
import { useDrawing, useSession } from '../drawing-context';
import { InkOverlay } from '../overlay/ink-overlay';
import { PointerOverlay } from '../overlay/pointer-overlay';
import { RoutesOnMap } from './routes-on-map';

/** The map under the drawing tools, and what they draw over it meanwhile. */
export function DrawingMap() {
  const { camera, touches } = useDrawing();
  const pointing = useSession(({ tool }) => tool === 'pointer');
  const locked = useSession(
    ({ tool, pickingMemo }) => tool === 'trace' && !pickingMemo,
  );
  const { gesture, claim } = useTouchGesture(touches);
  useEffect(() => void (touches.claim = claim), [touches, claim]);
  const onWheel = useCallback<WheelZoom>(
    (levels, at) => {
      if (touches.isBusy()) return;
      camera.markTouched();
      camera.zoomBy(levels, { about: pointing ? camera.focus() : at });
    },
    [camera, touches, pointing],
  );
  return (
    <>
      <MapSurface gesture={gesture} onWheel={onWheel} locked={locked}>
        <RoutesOnMap />
      </MapSurface>
      <InkOverlay />
      {pointing && <PointerOverlay />}
    </>
  );
}
