import { zodResolver } from '@hookform/resolvers/zod';
import { memoTextSchema, type Memo } from '@route-distance/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { newId } from '@/core/device/new-id';
import { strings } from '@/core/strings';
import { space } from '@/core/theme';
import { Button } from '@/core/ui/button';
import { Dialog } from '@/core/ui/dialog';
import { FormField } from '@/core/ui/form-field';
import { Sheet } from '@/core/ui/sheet';
import { pinMemo, putMemo, removeMemo } from '../../domain/edits/memos';
import type { LineSpot } from '../../domain/line/line-spot';
import { useDrawing } from '../drawing-context';
import { useHighlight } from '../use-highlight';

const words = strings.drawing.memo;
const resolver = zodResolver(z.object({ text: memoTextSchema }));

interface MemoEditorProps {
  /** A memo to change, or the spot for a new one. */
  memo: Memo | LineSpot;
  onClose(): void;
}

export function MemoEditor({ memo, onClose }: MemoEditorProps) {
  const { drafts } = useDrawing();
  const existing = 'id' in memo ? memo : undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { text: existing?.text ?? '' },
  });
  const { isDirty } = formState;
  const [asking, setAsking] = useState(false);
  useHighlight(
    'id' in memo ? drafts.draft().points[memo.pointIdx] : memo.point,
  );

  const save = handleSubmit(({ text }) => {
    const createdAt = new Date().toISOString();
    drafts.apply(
      'id' in memo
        ? putMemo({ ...memo, text })
        : pinMemo({ id: newId(), createdAt, text }, memo),
    );
    onClose();
  });
  function remove({ id }: Memo) {
    drafts.apply(removeMemo(id));
    onClose();
  }

  return (
    <Sheet
      low
      pinned
      title={words.title}
      onClose={isDirty ? () => setAsking(true) : onClose}
    >
      <FormField control={control} name="text" label={words.field} multiline />
      <View style={styles.buttons}>
        {existing && (
          <Button
            tone="danger"
            label={words.delete}
            onPress={() => remove(existing)}
            style={styles.button}
          />
        )}
        <Button label={words.save} onPress={save} style={styles.button} />
      </View>
      {asking && (
        <Dialog
          title={words.discard.title}
          onClose={() => setAsking(false)}
          actions={[
            { label: words.discard.keep, onPress: () => setAsking(false) },
            { label: words.discard.confirm, tone: 'danger', onPress: onClose },
          ]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  button: { flexGrow: 1 },
});
