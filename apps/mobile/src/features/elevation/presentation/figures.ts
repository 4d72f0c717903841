/** Whole metres, and never "-0 m". */
export const formatHeight = (heightM: number) => `${Math.round(heightM)} m`;

export const formatGradient = (percent: number) =>
  `${(Math.round(percent * 10) / 10).toFixed(1)}%`;
