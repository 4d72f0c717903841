type Position = readonly [x: number, y: number];

/** A small picture of a gesture, 88 by 56. Lines are SVG paths. */
export interface GestureDrawing {
  readonly route?: string;
  /** What the gesture replaces. */
  readonly old?: string;
  /** What it adds. */
  readonly added?: string;
  readonly points?: readonly Position[];
  readonly fingers?: readonly Position[];
  readonly crosshair?: Position;
  readonly deletes?: boolean;
}

// prettier-ignore
export const GESTURE_DRAWINGS = {
  placing: {
    tap: { route: 'M12 42L38 16', added: 'M38 16L68 36', points: [[12, 42], [38, 16]], fingers: [[68, 36]] },
    pointer: { route: 'M10 42L28 18', added: 'M28 18L62 28', points: [[10, 42], [28, 18]], crosshair: [62, 28] },
    trace: { route: 'M10 40C24 4 36 18 42 30S60 46 70 22', points: [[10, 40]], fingers: [[70, 22]] },
    twoFingers: { route: 'M8 46C30 44 50 12 80 12', fingers: [[28, 18], [60, 38]] },
    loop: { route: 'M22 38L34 12L74 16L66 44', added: 'M66 44L22 38', points: [[34, 12], [74, 16], [66, 44]], fingers: [[22, 38]] },
  },
  points: {
    move: { old: 'M10 44L44 42L78 44', added: 'M10 44L44 16L78 44', points: [[10, 44], [78, 44]], fingers: [[44, 16]] },
    insert: { route: 'M8 20L20 42M68 42L80 20', old: 'M20 42H68', added: 'M20 42L44 18L68 42', points: [[20, 42], [68, 42]], fingers: [[44, 18]] },
    remove: { route: 'M10 44L44 18L78 44', points: [[10, 44], [78, 44]], fingers: [[44, 18]], deletes: true },
  },
  strokes: {
    redraw: { route: 'M6 42H24M64 42H82', old: 'M24 42H64', added: 'M24 42C26 6 62 6 64 42', fingers: [[64, 42]] },
    extend: { route: 'M44 34C56 44 68 38 80 20', added: 'M44 34C36 26 28 20 16 22', points: [[44, 34], [80, 20]], fingers: [[16, 22]] },
    replace: { route: 'M6 44H34', old: 'M34 44H82', added: 'M34 44C44 24 54 18 68 16', fingers: [[68, 16]] },
    trim: { route: 'M28 28H62', old: 'M6 28H82', points: [[28, 28], [62, 28]] },
  },
} as const satisfies Record<string, Record<string, GestureDrawing>>;
