import { useStore } from 'zustand';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { announce } from '@/core/ui/announce';
import type { Thumb } from '../../domain/trim';
import { useDrawing } from '../drawing-context';

export function useThumbM(thumb: Thumb): number {
  return useStore(useDrawing().trim.state, ({ range }) => range?.[thumb] ?? 0);
}

/** Steps a thumb, and tells a screen reader what would be kept. */
export function useThumbStep(thumb: Thumb) {
  const { trim } = useDrawing();
  return (by: number, stepM?: number) => {
    trim.step(thumb, by, stepM);
    const { from, to } = trim.state.getState().range!;
    announce(
      strings.drawing.trim.keeps(
        formatDistance(to - from),
        formatDistance(from),
        formatDistance(to),
      ),
    );
  };
}
