import { useStore } from 'zustand';
import { colors } from '@/core/theme';
import { useDrafts, useDrawing } from '../drawing-context';
import { Canvas, Stroke } from './canvas';
import { cutLine } from './svg-path';

const LONGEST_PT = 4000;

/** The dashed leg from the route's end to the crosshair. */
export function PointerOverlay() {
  const line = useStore(useDrawing().pointer.state, ({ leg }) => leg?.line);
  const color = colors.routes[useDrafts((state) => state.activeTab)];
  return (
    line && (
      <Canvas>
        <Stroke dashed lines={[cutLine(line, LONGEST_PT)]} color={color} />
      </Canvas>
    )
  );
}
