import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatDistance } from '@/core/format/distance';
import { roundStepBelow } from '@/core/map/scale';
import { strings } from '@/core/strings';
import { colors, size } from '@/core/theme';
import { sliderAccess } from '@/core/ui/slider-access';
import { useNoBrowserGestures } from '@/core/ui/use-no-browser-gestures';
import { THUMBS, TRIM_STEP_M, type Thumb } from '../../domain/trim';
import { useDrawing, useRouteColor } from '../drawing-context';
import { useThumbM, useThumbStep } from './use-thumb';

/** Keys and screen readers cross the bar in at least this many steps. */
const KEY_STEPS = 20;
const INSET_PT = size.touch / 2;

/** The route as a bar, with a thumb at each end. */
export function TrimBar({ totalM }: { totalM: number }) {
  const { trim } = useDrawing();
  const [trackPt, setTrackPt] = useState(0);
  const ptPerM = trackPt / totalM || 0;
  const bar = useRef<View>(null);
  useNoBrowserGestures(bar);

  const drag = useMemo(() => {
    const held = { thumb: 'to' as Thumb, offsetM: 0 };
    const metresAt = (x: number) => (x - INSET_PT) / ptPerM;
    function follow({ x }: { x: number }) {
      const stepM = ptPerM > 1 ? 1 : TRIM_STEP_M;
      const wantedM = metresAt(x) + held.offsetM;
      const roundM = Math.round(wantedM / stepM) * stepM;
      trim.move(held.thumb, wantedM >= totalM ? totalM : roundM);
    }
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(ptPerM > 0)
      .minDistance(1)
      .onBegin((touch) => {
        held.thumb = trim.nearerThumb(metresAt(touch.x));
        const offsetM =
          trim.state.getState().range![held.thumb] - metresAt(touch.x);
        const isOnThumb = Math.abs(offsetM) * ptPerM <= INSET_PT;
        held.offsetM = isOnThumb ? offsetM : 0;
        if (!isOnThumb) follow(touch);
      })
      .onUpdate(follow);
  }, [trim, ptPerM, totalM]);

  return (
    <GestureDetector gesture={drag}>
      <View
        ref={bar}
        collapsable={false}
        style={styles.bar}
        onLayout={({ nativeEvent }) =>
          setTrackPt(nativeEvent.layout.width - 2 * INSET_PT)
        }
      >
        <View style={styles.track} />
        <KeptPart ptPerM={ptPerM} />
        {THUMBS.map((thumb) => (
          <TrimThumb key={thumb} {...{ thumb, ptPerM, totalM }} />
        ))}
      </View>
    </GestureDetector>
  );
}

function KeptPart({ ptPerM }: { ptPerM: number }) {
  const [fromM, toM] = [useThumbM('from'), useThumbM('to')];
  const place = {
    left: INSET_PT + fromM * ptPerM,
    width: (toM - fromM) * ptPerM,
    backgroundColor: useRouteColor(),
  };
  return <View style={[styles.kept, place]} />;
}

function TrimThumb(props: { thumb: Thumb; ptPerM: number; totalM: number }) {
  const { thumb, ptPerM, totalM } = props;
  const alongM = useThumbM(thumb);
  const step = useThumbStep(thumb);
  const keyStepM = roundStepBelow(Math.max(TRIM_STEP_M, totalM / KEY_STEPS));
  return (
    <View
      {...sliderAccess({
        label: strings.drawing.trim[thumb].label,
        value: Math.round(alongM),
        most: Math.round(totalM),
        text: formatDistance(alongM),
        onStep: (by) => step(by, keyStepM),
      })}
      style={[styles.thumb, { left: alongM * ptPerM }]}
    >
      <View style={styles.knob} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.touch, justifyContent: 'center' },
  track: {
    height: 6,
    marginHorizontal: INSET_PT,
    borderRadius: 3,
    backgroundColor: colors.barBorder,
  },
  kept: { position: 'absolute', height: 6 },
  thumb: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
});
