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
  useEffect(() => {
    let metres = 0;
    return drafts.state.subscribe((now, before) => {
      const [tab, tabBefore] = [activeTabOf(now), activeTabOf(before)];
      const [is, was] = [tab.draft, tabBefore.draft];
      // Roads that are found again belong to the edit that outdated them.
      if (tab.past.at(-1) !== tabBefore.past.at(-1)) metres = 0;
      if (now.activeTab !== before.activeTab) return setChange(undefined);
      metres += is.distanceM - was.distanceM;
      if (
        is.distanceM !== was.distanceM ||
        (is.points !== was.points && is.distanceM > 0)
      )
        setChange({ metres });
    });
  }, [drafts]);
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
