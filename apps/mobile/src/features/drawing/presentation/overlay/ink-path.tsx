import { memo } from 'react';
import type { Rect } from '@/core/map/viewport';
import type { InkLine } from '../../domain/live';
import { useDrawing } from '../drawing-context';
import { Path, Svg } from './svg-parts';
import { boxAround, toSvgPath } from './svg-path';

interface Pen {
  color: string;
  widthPt: number;
  dashed?: boolean;
}

/**
 * A line over the map, on a canvas just large enough for it: Android repaints
 * the whole of a canvas at each change.
 */
export const InkPath = memo(function InkPath({
  line,
  ...pen
}: Pen & { line: InkLine }) {
  const box = boxAround(line, pen.widthPt, useDrawing().camera.viewport());
  return box && <Canvas d={toSvgPath(line)} {...pen} {...box} />;
});

const Canvas = memo(function Canvas(props: Pen & Rect & { d: string }) {
  const { x, y, width, height } = props;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={{ position: 'absolute', left: x, top: y }}
    >
      <Path
        d={props.d}
        fill="none"
        stroke={props.color}
        strokeWidth={props.widthPt}
        strokeDasharray={props.dashed ? '6 8' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
