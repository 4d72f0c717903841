import { useStore } from 'zustand';
import { useDrawing, useRouteColor } from '../drawing-context';
import { InkPath } from '../overlay/ink-path';
import { Ring } from '../overlay/ring';
import { cutLine } from '../overlay/svg-path';

const LONGEST_PT = 4000;
const RADIUS_PT = { vertex: 12, leg: 6 };

/** The dashed leg to the crosshair, and a ring on what Move would pick up. */
export function PointerOverlay() {
  const { leg, over } = useStore(useDrawing().pointer.state);
  const color = useRouteColor();
  return (
    <>
      {leg && (
        <InkPath
          dashed
          line={cutLine(leg.line, LONGEST_PT)}
          color={color}
          widthPt={3}
        />
      )}
      {over && (
        <Ring at={over.at} radiusPt={RADIUS_PT[over.kind]} color={color} />
      )}
    </>
  );
}
