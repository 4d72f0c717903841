import type { Point } from '@route-distance/contract';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDrawing } from './drawing-context';

/** Marks a spot on the map for an open sheet, and keeps it clear of that sheet. */
export function useHighlight(point: Point | undefined): void {
  const { tools, camera } = useDrawing();
  const sheetPt = useStore(camera.state, ({ sheet }) => sheet?.heightPt);
  useEffect(() => {
    tools.highlight(point);
    if (point) camera.reveal(point);
  }, [tools, camera, point, sheetPt]);
  useEffect(() => () => tools.highlight(undefined), [tools]);
}
