import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { activeTabOf } from '../../domain/drafts';
import { useLiveFigure } from '../drawing-context';

/** The point count and the last leg's length. */
export function RouteDetail() {
  return (
    <Label type="caption" color={colors.secondaryText}>
      <Label testID="point-count" type="caption" color={colors.secondaryText}>
        <PointCount />
      </Label>
      <LastLeg />
    </Label>
  );
}

function PointCount() {
  const count = useLiveFigure(
    (live, drafts) =>
      live.pointCount ?? activeTabOf(drafts).draft.points.length,
  );
  return strings.drawing.pointCount(count);
}

function LastLeg() {
  const metres = useLiveFigure(
    (live, drafts) =>
      live.lastLegM ?? activeTabOf(drafts).draft.segments.at(-1)?.lengthM,
  );
  if (metres === undefined) return null;
  return ` · ${strings.drawing.lastLeg(formatDistance(metres))}`;
}
