import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { announce } from '@/core/ui/announce';
import { Touchable } from '@/core/ui/touchable';
import type { Drawing } from '../../domain/drawing';
import { useDrawing } from '../drawing-context';
import { Pill } from '../overlay/pill';

const words = strings.drawing.pointer;
/** Less than twice the reach for a vertex, so that none can be jumped. */
const STEP_PT = 16;

const nudging =
  (x: number, y: number) =>
  ({ pointer }: Drawing) =>
    pointer.nudge({ x: x * STEP_PT, y: y * STEP_PT });

const stepping =
  (by: 1 | -1) =>
  ({ pointer, drafts }: Drawing) => {
    const spot = pointer.step(by);
    if (!spot) return;
    const { length } = drafts.draft().points;
    announce(
      words.atPoint(spot.index + 1, length, formatDistance(spot.alongM)),
    );
  };

const ACTIONS = {
  north: nudging(0, -1),
  south: nudging(0, 1),
  east: nudging(1, 0),
  west: nudging(-1, 0),
  next: stepping(1),
  previous: stepping(-1),
};
type ActionName = keyof typeof ACTIONS;

/** How a screen reader moves the crosshair. */
export const CROSSHAIR_ACTIONS = (Object.keys(ACTIONS) as ActionName[]).map(
  (name) => ({ name, label: words.actions[name] }),
);

export function runCrosshairAction(drawing: Drawing, name: string): void {
  ACTIONS[name as ActionName]?.(drawing);
}

/** Browsers have no accessibility actions, so there these show on focus. */
export function CrosshairButtons() {
  const drawing = useDrawing();
  const [focused, setFocused] = useState<ActionName>();
  return (
    <View style={styles.stack}>
      {CROSSHAIR_ACTIONS.map(({ name, label }) => (
        <Touchable
          key={name}
          aria-label={label}
          onPress={() => runCrosshairAction(drawing, name)}
          onFocus={() => setFocused(name)}
          onBlur={() => setFocused(undefined)}
          style={styles.button}
        >
          {name === focused && <Pill>{label}</Pill>}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: 200, alignItems: 'center' },
  button: { position: 'absolute', justifyContent: 'center' },
});
