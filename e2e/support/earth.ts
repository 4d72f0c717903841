// Worked out apart from the product's own geometry, to check it against.
const RADIUS_M = 6_371_008;
const rad = (degrees) => (degrees * Math.PI) / 180;

/** The ground so many points right of and below a spot on the screen. */
export function groundFrom({ lat, lng, zoom }, right, down) {
  const radius = (512 * 2 ** zoom) / (2 * Math.PI);
  const north = Math.asinh(Math.tan(rad(lat))) - down / radius;
  return {
    lat: (Math.atan(Math.sinh(north)) * 180) / Math.PI,
    lng: lng + ((right / radius) * 180) / Math.PI,
  };
}

/** By the chord between the two points, not by haversine. */
export function metresBetween(a, b) {
  const [p, q] = [a, b].map(({ lat, lng }) => [
    Math.cos(rad(lat)) * Math.cos(rad(lng)),
    Math.cos(rad(lat)) * Math.sin(rad(lng)),
    Math.sin(rad(lat)),
  ]);
  return 2 * RADIUS_M * Math.asin(Math.hypot(...p.map((n, i) => n - q[i])) / 2);
}

export function metresAlong(points) {
  return points
    .slice(1)
    .reduce((sum, to, i) => sum + metresBetween(points[i], to), 0);
}
