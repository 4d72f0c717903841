import type { ScreenPoint } from '@/core/map/viewport';
import { headingOf, type Piece } from './piece';
import { T } from './tune';

export function jointOf(before: Piece, after: Piece): ScreenPoint {
  if (before.first === before.last) return before.last;
  if (after.first === after.last) return before.last;
  const a = headingOf(before);
  const b = headingOf(after);
  const out = before.last.step * T.apex;
  const x = (before.last.x + after.first.x) / 2 + (a.x - b.x) * out;
  const y = (before.last.y + after.first.y) / 2 + (a.y - b.y) * out;
  const offA = (before.y - y) * a.x - (before.x - x) * a.y;
  const offB = (after.y - y) * b.x - (after.x - x) * b.y;
  const hold = T.epsSharp + T.eps * Math.max(0, a.x * b.x + a.y * b.y);
  const xx = a.y * a.y + b.y * b.y + hold;
  const yy = a.x * a.x + b.x * b.x + hold;
  const xy = -a.x * a.y - b.x * b.y;
  const px = -a.y * offA - b.y * offB;
  const py = a.x * offA + b.x * offB;
  const det = xx * yy - xy * xy;
  return { x: x + (px * yy - py * xy) / det, y: y + (py * xx - px * xy) / det };
}
