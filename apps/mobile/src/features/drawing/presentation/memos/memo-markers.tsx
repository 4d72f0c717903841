import type { Outline } from '@route-distance/contract';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Camera } from '@/core/map/camera';
import type { MapMarker } from '@/core/map/map-view-props';
import { colors, radius, space } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { PIN, pinMemos } from '../../domain/marks/memo-pins';

/** Pins are views, since the map's own text lacks many scripts and emoji. */
export function useMemoMarkers(outline: Outline, camera: Camera): MapMarker[] {
  const zoom = useStore(camera.state, ({ settled }) => settled.zoom);
  return useMemo(
    () =>
      pinMemos(outline, { ...camera.viewport(), zoom }).map(
        ({ point, memos, label }) => ({
          key: memos[0]!.id,
          point,
          view: <Pin label={label} count={memos.length} />,
        }),
      ),
    [outline, camera, zoom],
  );
}

const Pin = memo(function Pin(props: { label?: string; count: number }) {
  return (
    <View testID="memo-pin" style={styles.pin}>
      {props.label !== undefined && (
        <View style={styles.label}>
          <Label
            type="footnote"
            strong
            numberOfLines={1}
            allowFontScaling={false}
          >
            {props.label}
          </Label>
        </View>
      )}
      <View style={styles.head}>
        {props.count > 1 ? (
          <Label type="caption" strong allowFontScaling={false}>
            {props.count}
          </Label>
        ) : (
          <View style={styles.eye} />
        )}
      </View>
      <View style={styles.stem} />
    </View>
  );
});

/** The stem stops short of its point, whose handle stays in view. */
const CLEAR_PT = 6;

const styles = StyleSheet.create({
  pin: { alignItems: 'center', paddingBottom: CLEAR_PT },
  label: {
    height: PIN.labelPt - space.hair,
    marginBottom: space.hair,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.solidGlass,
  },
  head: {
    width: PIN.headPt,
    height: PIN.headPt,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN.headPt / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.memo,
  },
  eye: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.text },
  stem: {
    width: 2,
    height: PIN.stemPt - CLEAR_PT,
    backgroundColor: colors.text,
  },
});
