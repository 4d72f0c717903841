import { useEffect, useState } from 'react';
import { formatDistanceChange } from '@/core/format/distance';
import { colors } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { activeTabOf } from '../../domain/drafts';
import { useDrawing, useLive } from '../drawing-context';

const SHOWN_MS = 3000;

/** What the last edit did to the distance, for a moment. */
export function EditChange() {
  const { drafts } = useDrawing();
  const [change, setChange] = useState<{ metres: number }>();
  const editing = useLive(({ distanceM }) => distanceM !== undefined);
  useEffect(
    () =>
      drafts.state.subscribe((now, before) => {
        const [is, was] = [activeTabOf(now).draft, activeTabOf(before).draft];
        const metres = is.distanceM - was.distanceM;
        if (now.activeTab !== before.activeTab) setChange(undefined);
        else if (metres !== 0 || (is.points !== was.points && is.distanceM > 0))
          setChange({ metres });
      }),
    [drafts],
  );
  useEffect(() => {
    const timer = setTimeout(() => setChange(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [change]);

  if (!change || editing) return null;
  return (
    <Label
      testID="change"
      type="caption"
      strong
      figures
      color={colors.accentText}
    >
      {formatDistanceChange(change.metres)}
    </Label>
  );
}
