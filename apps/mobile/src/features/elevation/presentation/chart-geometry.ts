import type { Size } from '@/core/map/viewport';
import { colors } from '@/core/theme';
import type { Heights } from '../domain/heights';
import type { HeightSummary } from '../domain/height-summary';

/** The gradient that each colour of the slope ramp covers, in %. */
export const SLOPE_BAND = 3;

/** On a shorter axis, the noise along a flat route looks like hills. */
const LEAST_AXIS_M = 50;

/** The three round heights on the axis, top first. */
export function heightTicks({ lowestM, highestM }: HeightSummary) {
  const range = highestM - lowestM;
  const unit = range < 100 ? 5 : range < 1000 ? 10 : 100;
  const bottom = Math.floor(lowestM / unit) * unit;
  const half = Math.max(
    LEAST_AXIS_M / 2,
    Math.ceil((highestM - bottom) / unit / 2) * unit,
  );
  return [bottom + 2 * half, bottom + half, bottom] as const;
}

/** Places samples and heights in a box, `inset` from its top and bottom. */
export function chartScale(summary: HeightSummary, box: Size, inset: number) {
  const [top, , bottom] = heightTicks(summary);
  return {
    x: (index: number) => (index / summary.gradients.length) * box.width,
    y: (heightM: number) =>
      inset + ((top - heightM) / (top - bottom)) * (box.height - 2 * inset),
    floor: box.height,
  };
}
export type ChartScale = ReturnType<typeof chartScale>;

/** SVG paths: the line, broken at gaps, and one fill for each slope colour. */
export function chartPaths(
  heightsM: Heights,
  { gradients }: HeightSummary,
  { x, y, floor }: ChartScale,
) {
  const at = (i: number) => `${x(i).toFixed(1)} ${y(heightsM[i]!).toFixed(1)}`;
  const under = (i: number) => `${x(i).toFixed(1)} ${floor}`;
  let line = '';
  heightsM.forEach((height, i) => {
    if (height === null) return;
    // The stroke of no length makes a dot of a height between two gaps.
    line += (heightsM[i - 1] ?? null) === null ? `M${at(i)}h0` : `L${at(i)}`;
  });
  const fills = colors.slopes.map(() => '');
  gradients.forEach((gradient, i) => {
    if (gradient === null) return;
    const band = Math.floor(Math.abs(gradient) / SLOPE_BAND);
    fills[Math.min(band, fills.length - 1)] +=
      `M${under(i)}L${at(i)}L${at(i + 1)}L${under(i + 1)}Z`;
  });
  return { line, fills };
}
