import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { activeTabOf } from '../../domain/drafts';
import { useDrawing } from '../drawing-context';

/** Tells a screen reader the new distance after each edit. */
export function EditAnnouncer() {
  const { drafts } = useDrawing();
  const [spoken, setSpoken] = useState('');
  useEffect(
    () =>
      drafts.state.subscribe((now, before) => {
        const { points, distanceM } = activeTabOf(now).draft;
        if (points === activeTabOf(before).draft.points) return;
        const words = strings.drawing.announce(
          formatDistance(distanceM),
          strings.drawing.pointCount(points.length),
        );
        // Browsers read out a live region instead.
        if (Platform.OS === 'web') setSpoken(words);
        else AccessibilityInfo.announceForAccessibility(words);
      }),
    [drafts],
  );
  return (
    Platform.OS === 'web' && (
      <Text aria-live="polite" style={styles.unseen}>
        {spoken}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
