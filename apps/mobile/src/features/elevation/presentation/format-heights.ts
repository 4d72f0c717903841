/** Whole metres, and never "-0 m". */
export const formatHeight = (heightM: number) => `${Math.round(heightM)} m`;

export const formatGradient = (percent: number) =>
  `${Math.round(Math.abs(percent))}%`;

/** A gradient with its direction, unless it reads as level. */
export function formatSlope(percent: number): string {
  const arrow = percent > 0 ? '↑' : '↓';
  return (Math.abs(percent) < 0.5 ? '' : arrow) + formatGradient(percent);
}
