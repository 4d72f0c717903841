import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { strings } from '@/core/strings';
import { sliderAccess } from '@/core/ui/slider-access';
import { useNoBrowserGestures } from '@/core/ui/use-no-browser-gestures';

/** Keys and screen readers cross the chart in about this many steps. */
const STEPS = 20;

interface ScrubberProps extends Pick<ViewProps, 'onLayout'> {
  width: number;
  lastIndex: number;
  index: number | undefined;
  valueText: string;
  onPick(index: number): void;
  children: ReactNode;
}

/** Picks a sample by finger, arrow keys or a screen reader's swipes. */
export function Scrubber(props: ScrubberProps) {
  const { width, lastIndex, index = 0, onPick } = props;
  const area = useRef<View>(null);
  useNoBrowserGestures(area, { sideways: true });
  const pan = useMemo(() => {
    const follow = ({ x }: { x: number }) =>
      onPick(Math.round(Math.min(1, Math.max(0, x / width)) * lastIndex));
    // An upward drag is left to the sheet, which scrolls under large text.
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(width > 0)
      .activeOffsetX([-2, 2])
      .onBegin(follow)
      .onUpdate(follow);
  }, [width, lastIndex, onPick]);

  const access = sliderAccess({
    label: strings.elevation.chart,
    value: index,
    most: lastIndex,
    text: props.valueText,
    onStep(steps) {
      const next = index + steps * Math.ceil(lastIndex / STEPS);
      onPick(Math.min(lastIndex, Math.max(0, next)));
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        ref={area}
        {...access}
        onLayout={props.onLayout}
        style={styles.area}
      >
        <View style={styles.content}>{props.children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
