import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { FieldGroup } from '@/core/ui/field-group';
import { HistoryIcon } from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { activeTabOf } from '../../domain/drafts';
import { useDrafts, useDrawing } from '../drawing-context';

const words = strings.drawing.menu;

/** The tab's last cleared or replaced drafts. */
export function EarlierDrafts({ onRestored }: { onRestored(): void }) {
  const { restore } = useDrawing();
  const earlier = useDrafts((state) => activeTabOf(state).earlier);
  if (earlier.length === 0) return null;
  return (
    <FieldGroup label={words.earlier}>
      {earlier.map(({ distanceM, points }, position) => (
        <ListRow
          key={position}
          icon={HistoryIcon}
          title={words.restore}
          figure={formatDistance(distanceM)}
          detail={strings.drawing.pointCount(points.length)}
          onPress={() => {
            onRestored();
            restore(position);
          }}
        />
      ))}
    </FieldGroup>
  );
}
