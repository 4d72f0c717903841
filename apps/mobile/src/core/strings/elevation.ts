export const elevation = {
  title: 'Elevation',
  stored: 'The stored heights',
  loading: 'Loading heights',
  noRoute: 'Draw at least two points to see the heights along them.',
  noData: 'There is no height data along this route.',
  chart: 'Height along the route',
  hint: 'Drag along the chart',
  gapsHint: 'Gaps have no height data',
  unknown: 'no data',
  ascent: 'Ascent',
  descent: 'Descent',
  lowest: 'Lowest',
  highest: 'Highest',
  maxGradient: 'Max gradient',
  slopeKey: (steepest: number) =>
    `Slope colours, from green for level to dark red for ${steepest}% or more`,
};
