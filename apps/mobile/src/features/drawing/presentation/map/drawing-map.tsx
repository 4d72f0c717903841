import { InkOverlay } from '../overlay/ink-overlay';
import { PointerOverlay } from '../pointer/pointer-overlay';
import { RoutesOnMap } from './routes-on-map';

/** The map under the drawing tools, and what they draw over it meanwhile. */
export function DrawingMap() {
  return (
    <>
      <RoutesOnMap />
      <InkOverlay />
      <PointerOverlay />
    </>
  );
}
