import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { useActiveDraft, useLive } from '../drawing-context';

/** The point count and the last leg's length. */
export function RouteDetail() {
  const { points, segments } = useActiveDraft();
  const count = useLive((live) => live.pointCount) ?? points.length;
  const lastM = useLive((live) => live.lastLegM) ?? segments.at(-1)?.lengthM;
  return (
    <Label type="caption" color={colors.secondaryText}>
      <Label testID="point-count" type="caption" color={colors.secondaryText}>
        {strings.drawing.pointCount(count)}
      </Label>
      {lastM !== undefined &&
        ` · ${strings.drawing.lastLeg(formatDistance(lastM))}`}
    </Label>
  );
}
