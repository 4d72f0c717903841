import { View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { MapIcon, PencilIcon, Trash2Icon } from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { Sheet } from '@/core/ui/sheet';
import { TABS, useDrafts } from '@/features/drawing';
import type { SavedRoute } from '../../domain/saved-route';
import { useOpenRoute } from './use-open-route';

const text = strings.library.list;

interface RouteSheetProps {
  route: SavedRoute;
  onRename(): void;
  onDelete(): void;
  onClose(): void;
}

/** What can be done with one saved route. */
export function RouteSheet({
  route,
  onRename,
  onDelete,
  onClose,
}: RouteSheetProps) {
  const tabs = useDrafts((drafts) => drafts.tabs);
  const openIn = useOpenRoute(route, onClose);

  return (
    <Sheet title={route.name} onClose={onClose}>
      <View>
        {TABS.map((tab) => {
          const { points, distanceM } = tabs[tab]!.draft;
          return (
            <ListRow
              key={tab}
              icon={MapIcon}
              title={text.openIn(strings.drawing.tabNames[tab]!)}
              detail={
                points.length > 0
                  ? text.replaces(formatDistance(distanceM))
                  : text.emptyTab
              }
              onPress={() => openIn(tab)}
            />
          );
        })}
        <ListRow icon={PencilIcon} title={text.rename} onPress={onRename} />
        <ListRow
          danger
          icon={Trash2Icon}
          title={text.delete}
          onPress={onDelete}
        />
      </View>
    </Sheet>
  );
}
