import type { ScreenPoint } from '@/core/map/viewport';

export interface StrokeSample extends ScreenPoint {
  readonly timeMs: number;
}
