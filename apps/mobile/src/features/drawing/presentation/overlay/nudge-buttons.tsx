import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Camera } from '@/core/map/camera';
import { strings } from '@/core/strings';
import { Touchable } from '@/core/ui/touchable';
import { useDrawing } from '../drawing-context';
import { Pill } from './pill';

/** Less than twice the reach for a vertex, so that none can be jumped. */
const STEP_PT = 16;
const STEPS = {
  north: { x: 0, y: -STEP_PT },
  south: { x: 0, y: STEP_PT },
  east: { x: STEP_PT, y: 0 },
  west: { x: -STEP_PT, y: 0 },
};
export type Direction = keyof typeof STEPS;
export const DIRECTIONS = Object.keys(STEPS) as Direction[];

export function nudge(camera: Camera, direction: Direction): void {
  camera.markTouched();
  camera.nudge(STEPS[direction]);
}

/** Browsers have no accessibility actions, so there these show on focus. */
export function NudgeButtons() {
  const { camera } = useDrawing();
  const [focused, setFocused] = useState<Direction>();
  return (
    <View style={styles.stack}>
      {DIRECTIONS.map((direction) => (
        <Touchable
          key={direction}
          aria-label={strings.drawing.pointer.nudge[direction]}
          onPress={() => nudge(camera, direction)}
          onFocus={() => setFocused(direction)}
          onBlur={() => setFocused(undefined)}
          style={styles.button}
        >
          {direction === focused && (
            <Pill>{strings.drawing.pointer.nudge[direction]}</Pill>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: 200, alignItems: 'center' },
  button: { position: 'absolute', justifyContent: 'center' },
});
