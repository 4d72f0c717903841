import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { useActiveDraft } from '../drawing-context';

/** The point count and the last leg's length. */
export function RouteDetail() {
  const { points, segments } = useActiveDraft();
  const last = segments.at(-1);
  return (
    <Label type="caption" color={colors.secondaryText}>
      <Label testID="point-count" type="caption" color={colors.secondaryText}>
        {strings.drawing.pointCount(points.length)}
      </Label>
      {last && ` · ${strings.drawing.lastLeg(formatDistance(last.lengthM))}`}
    </Label>
  );
}
