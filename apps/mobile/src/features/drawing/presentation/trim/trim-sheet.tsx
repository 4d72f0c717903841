import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { space } from '@/core/theme';
import { Button } from '@/core/ui/button';
import { Sheet } from '@/core/ui/sheet';
import { THUMBS } from '../../domain/trim';
import { useActiveDraft, useDrawing } from '../drawing-context';
import { ThumbStepper } from './thumb-stepper';
import { TrimBar } from './trim-bar';

const words = strings.drawing.trim;

/** Picks a part of the route, to read its length or to keep it. */
export function TrimSheet({ onClose }: { onClose(): void }) {
  const { trim } = useDrawing();
  const totalM = useActiveDraft().distanceM;
  useLayoutEffect(() => {
    trim.open();
    return trim.close;
  }, [trim]);
  useEffect(() => void (totalM === 0 && onClose()), [totalM, onClose]);
  return (
    <Sheet
      low
      takesTaps
      title={words.title}
      figure={<KeptLength />}
      onClose={onClose}
    >
      <TrimBar totalM={totalM} />
      <View style={styles.steppers}>
        {THUMBS.map((thumb) => (
          <ThumbStepper key={thumb} thumb={thumb} />
        ))}
      </View>
      <KeepButton totalM={totalM} onKept={onClose} />
    </Sheet>
  );
}

function KeptLength() {
  return useStore(
    useDrawing().trim.state,
    ({ range }) => range && formatDistance(range.to - range.from),
  );
}

function KeepButton({ totalM, onKept }: { totalM: number; onKept(): void }) {
  const { trim } = useDrawing();
  const cuts = useStore(
    trim.state,
    ({ range }) => range !== undefined && (range.from > 0 || range.to < totalM),
  );
  return (
    <Button
      label={words.keep}
      disabled={!cuts}
      onPress={() => {
        trim.keep();
        onKept();
      }}
    />
  );
}

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.small,
  },
});
