import type { Memo } from '@route-distance/contract';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { MessageSquareTextIcon } from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { Sheet } from '@/core/ui/sheet';

interface MemoListProps {
  memos: readonly Memo[];
  /** Left out where memos can only be read. */
  onPick?(memo: Memo): void;
  onClose(): void;
}

/** The memos under one tap. */
export function MemoList({ memos, onPick, onClose }: MemoListProps) {
  const words = strings.drawing.memo;
  return (
    <Sheet
      low
      title={memos.length > 1 ? words.several : words.title}
      onClose={onClose}
    >
      <View>
        {memos.map((memo) => (
          <ListRow
            key={memo.id}
            icon={MessageSquareTextIcon}
            title={memo.text}
            onPress={onPick && (() => onPick(memo))}
          />
        ))}
      </View>
    </Sheet>
  );
}
