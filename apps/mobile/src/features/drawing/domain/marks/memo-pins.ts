import type { Memo, Outline, Point } from '@route-distance/contract';
import {
  contains,
  gap,
  toScreen,
  type Rect,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';

/** From its point up: a stem, a round head, and a label. */
export const PIN = { stemPt: 17, headPt: 22, labelPt: 22 };
const HEAD_REACH_PT = 18;
const LABEL_LETTERS = 18;

export interface MemoPin {
  readonly point: Point;
  readonly memos: readonly Memo[];
  /** Left out where it would cover another pin or label. */
  readonly label?: string;
}

function labelOf({ text }: Memo): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.length > LABEL_LETTERS
    ? `${letters.slice(0, LABEL_LETTERS).join('')}…`
    : letters.join('');
}

const headOver = ({ x, y }: ScreenPoint) => ({
  x,
  y: y - PIN.stemPt - PIN.headPt / 2,
});

/** By estimate: letters from Hangul up, emoji among them, are twice as wide. */
function labelBox(label: string, { x, y }: ScreenPoint): Rect {
  let width = 12;
  for (const letter of label) width += letter < '\u1100' ? 7 : 14;
  const top = y - PIN.stemPt - PIN.headPt - PIN.labelPt;
  return { x: x - width / 2, y: top, width, height: PIN.labelPt };
}

const overlap = (a: Rect, b: Rect) =>
  Math.abs(a.y - b.y) < PIN.labelPt &&
  a.x < b.x + b.width &&
  b.x < a.x + a.width;

/** Memos whose pins would hide each other at this zoom share one. */
export function pinMemos(
  { memos, points }: Outline,
  view: Viewport,
): MemoPin[] {
  const pins: { point: Point; at: ScreenPoint; memos: Memo[] }[] = [];
  for (const memo of memos) {
    const point = points[memo.pointIdx]!;
    const at = toScreen(view, point);
    const shared = pins.find((pin) => gap(pin.at, at) < PIN.headPt * 0.75);
    if (shared) shared.memos.push(memo);
    else pins.push({ point, at, memos: [memo] });
  }
  const taken: Rect[] = [];
  return pins.map(({ at, ...pin }) => {
    const label = labelOf(pin.memos[0]!);
    const box = labelBox(label, at);
    const covers =
      taken.some((other) => overlap(other, box)) ||
      pins.some((other) => contains(box, headOver(other.at), PIN.headPt / 3));
    if (covers) return pin;
    taken.push(box);
    return { ...pin, label };
  });
}

/** The memos whose pin or label is under a tap. */
export function memosAt(
  outline: Outline,
  view: Viewport,
  at: ScreenPoint,
): Memo[] {
  return pinMemos(outline, view).flatMap(({ point, memos, label }) => {
    const foot = toScreen(view, point);
    const hit =
      gap(headOver(foot), at) <= HEAD_REACH_PT ||
      (label !== undefined && contains(labelBox(label, foot), at, 4));
    return hit ? memos : [];
  });
}
