import { useEffect } from 'react';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { announce } from '@/core/ui/announce';
import { activeTabOf } from '../../domain/drafts';
import { useDrawing } from '../drawing-context';

/** Tells a screen reader the new distance after each edit. */
export function useEditAnnouncements(): void {
  const { drafts } = useDrawing();
  useEffect(
    () =>
      drafts.state.subscribe((now, before) => {
        const { points, distanceM } = activeTabOf(now).draft;
        const was = activeTabOf(before).draft;
        if (points === was.points && distanceM === was.distanceM) return;
        announce(
          strings.drawing.announce(
            formatDistance(distanceM),
            strings.drawing.pointCount(points.length),
          ),
        );
      }),
    [drafts],
  );
}
