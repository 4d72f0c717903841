import { memo } from 'react';
import { formatDateTime } from '@/core/format/date-time';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import {
  CloudAlertIcon,
  CloudIcon,
  CloudUploadIcon,
  RouteIcon,
} from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { syncStateOf, type SavedRoute } from '../../domain/saved-route';
import { useLibrary } from '../library-context';

const text = strings.library.sync;
const ICONS = {
  synced: CloudIcon,
  pending: CloudUploadIcon,
  failed: CloudAlertIcon,
};

interface RouteRowProps {
  route: SavedRoute;
  onPress(id: string): void;
}

export const RouteRow = memo(function RouteRow({
  route,
  onPress,
}: RouteRowProps) {
  const { id, name, sync } = route;
  const { retry, pull } = useLibrary();
  const state = sync && syncStateOf(sync);
  const date = formatDateTime(new Date(route.updatedAt));
  const status = sync?.orphaned ? text.deletedElsewhere : state && text[state];
  return (
    <ListRow
      icon={state ? ICONS[state] : RouteIcon}
      title={name}
      figure={formatDistance(route.distanceM)}
      detail={status ? `${date} · ${status}` : date}
      danger={state === 'failed'}
      onPress={() => onPress(id)}
      trailing={
        state === 'failed' ? (
          <Button
            tone="plain"
            label={strings.common.retry}
            aria-label={text.retry(name)}
            onPress={() => retry(id).then(pull)}
          />
        ) : undefined
      }
    />
  );
});
