import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { useStore } from 'zustand';
import { colors } from '@/core/theme';
import type { Line } from '../../domain/live';
import { useDrafts, useDrawing } from '../drawing-context';
import { Canvas, Stroke } from './canvas';

/** Wide enough to show around the finger that is on it. */
const RING_RADIUS = 26;

/** Draws a gesture as it happens, without making the map repaint. */
export function InkOverlay() {
  const color = colors.routes[useDrafts((state) => state.activeTab)];
  return (
    <>
      <SettledInk color={color} />
      <WetInk color={color} />
    </>
  );
}

/** On its own canvas, so that a move does not paint it again. */
function SettledInk({ color }: { color: string }) {
  const lines = useStore(useDrawing().live.state, ({ ink }) => ink?.settled);
  return (
    lines && (
      <Canvas>
        {lines.map((line, i) => (
          <Run key={i} line={line} color={color} />
        ))}
      </Canvas>
    )
  );
}

const Run = memo(({ line, color }: { line: Line; color: string }) => (
  <Stroke lines={[line]} color={color} />
));

function WetInk({ color }: { color: string }) {
  const ink = useStore(useDrawing().live.state, (live) => live.ink);
  if (!ink) return null;
  const { lines, dot, ring } = ink;
  const ringColor =
    ring?.kind === 'snap' ? colors.primaryText : colors.errorText;
  return (
    <Canvas>
      {lines && <Stroke lines={lines} color={color} />}
      {dot && (
        <Circle
          cx={dot.x}
          cy={dot.y}
          r={8}
          fill={colors.page}
          stroke={color}
          strokeWidth={3}
        />
      )}
      {ring && (
        <Circle
          cx={ring.at.x}
          cy={ring.at.y}
          r={RING_RADIUS}
          fill={ringColor}
          fillOpacity={0.18}
          stroke={ringColor}
          strokeWidth={3}
        />
      )}
    </Canvas>
  );
}
