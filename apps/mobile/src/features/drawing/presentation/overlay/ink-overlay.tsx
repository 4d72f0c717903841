import { StyleSheet, View } from 'react-native';
import { colors } from '@/core/theme';
import { useLive, useRouteColor } from '../drawing-context';
import { DIMMING, LINE_WIDTH } from '../map/layers';
import { InkPath } from './ink-path';
import { Ring } from './ring';

/** Wide enough to show around the finger that is on it. */
const RING_RADIUS_PT = 28;

/** Draws a gesture as it happens, without making the map repaint. */
export function InkOverlay() {
  const color = useRouteColor();
  return (
    <>
      <View style={styles.dimming}>
        <InkLayer part="dimmed" color={DIMMING.color} widthPt={DIMMING.width} />
      </View>
      <InkLayer part="settled" color={color} widthPt={LINE_WIDTH} />
      <InkLayer part="wet" color={color} widthPt={LINE_WIDTH} />
      <FingerRing color={color} />
    </>
  );
}

interface InkLayerProps {
  part: 'dimmed' | 'settled' | 'wet';
  color: string;
  widthPt: number;
}

function InkLayer({ part, ...pen }: InkLayerProps) {
  const lines = useLive(({ ink }) => ink?.[part]);
  return lines?.map((line, i) => <InkPath key={i} line={line} {...pen} />);
}

function FingerRing({ color }: { color: string }) {
  const ring = useLive(({ ink }) => ink?.ring);
  if (!ring) return null;
  const ringColor = {
    snap: colors.primaryText,
    delete: colors.errorText,
    move: color,
  }[ring.kind];
  return (
    <>
      <Ring at={ring.at} radiusPt={RING_RADIUS_PT} color={ringColor} />
      <Ring at={ring.at} radiusPt={8} color={ringColor} fill={colors.page} />
    </>
  );
}

const styles = StyleSheet.create({
  dimming: { ...StyleSheet.absoluteFill, opacity: DIMMING.opacity },
});
