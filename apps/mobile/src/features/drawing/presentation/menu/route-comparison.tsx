import { View } from 'react-native';
import { formatDistance, formatDistanceChange } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { CheckIcon, RouteIcon } from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { SmallButton } from '@/core/ui/small-button';
import { useEffortDescriber } from '@/features/effort';
import { TABS } from '../../domain/draft';
import { useDrafts, useDrawing } from '../drawing-context';

const words = strings.drawing.menu;

/** The three routes, one above the other. A row opens its tab. */
export function RouteComparison({ onCopied }: { onCopied(): void }) {
  const { selectTab, copyTo } = useDrawing();
  const { activeTab, tabs } = useDrafts((state) => state);
  const describeEffort = useEffortDescriber();
  const open = tabs[activeTab]!.draft;
  return (
    <View>
      {TABS.map((tab) => {
        const { draft } = tabs[tab]!;
        const name = strings.drawing.tabNames[tab]!;
        const isOpen = tab === activeTab;
        const drawn = draft.segments.length > 0;
        const length = formatDistance(draft.distanceM);
        const difference =
          !isOpen &&
          open.segments.length > 0 &&
          formatDistanceChange(draft.distanceM - open.distanceM).replace(
            ' ',
            '\u00A0',
          );
        const figure = difference ? `${length} (${difference})` : length;
        return (
          <ListRow
            key={tab}
            icon={isOpen ? CheckIcon : RouteIcon}
            color={colors.routes[tab]}
            title={name}
            figure={drawn ? figure : undefined}
            detail={drawn ? describeEffort(draft) : words.noRoute}
            aria-pressed={isOpen}
            onPress={() => selectTab(tab)}
            trailing={
              !isOpen && (
                <SmallButton
                  label={words.copyTo(name)}
                  disabled={open.points.length === 0}
                  onPress={() => {
                    onCopied();
                    copyTo(tab);
                  }}
                />
              )
            }
          />
        );
      })}
    </View>
  );
}
