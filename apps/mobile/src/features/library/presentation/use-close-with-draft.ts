import { useEffect, useState } from 'react';
import { useActiveDraft, useDrafts } from '@/features/drawing';

/**
 * Closes a dialog about the open draft once that is gone: cleared in another
 * window, or hidden because another account signed in.
 */
export function useCloseWithDraft(onClose: () => void): void {
  const draft = useActiveDraft();
  const [ownerId] = useState(draft.ownerId);
  const hidden = useDrafts(
    ({ viewerId }) => (ownerId ?? viewerId) !== viewerId,
  );
  const gone = hidden || draft.points.length === 0;
  useEffect(() => {
    if (gone) onClose();
  }, [gone, onClose]);
}
