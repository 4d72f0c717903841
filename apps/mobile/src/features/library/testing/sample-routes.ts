import { randomUUID } from 'node:crypto';
import { measureOutline, roundPoint } from '@route-distance/contract';

/** A two-point route that its `mark`, a whole number, tells from all others. */
export function markedRoute(mark, { memo = false } = {}) {
  const points = [
    { lat: 35, lng: 139 },
    roundPoint({ lat: 35 + mark / 1000, lng: 139 }),
  ];
  const createdAt = '2027-01-06T07:00:00.000Z';
  const memos = memo
    ? [{ id: randomUUID(), pointIdx: 0, text: 'Water 💧 水 <b>', createdAt }]
    : [];
  return { ...measureOutline({ points, roads: [], memos }), mode: 'walk' };
}

export const markOf = ({ distanceM }) => Math.round(distanceM / 111.195);

/** 2,000 points that wander in steps of up to `stepM`, as a finger's would. */
export function tracedRoute(seed, stepM) {
  let state = seed + 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  let [lat, lng, heading] = [35.68, 139.76, seed];
  const points = Array.from({ length: 2000 }, () => {
    const degrees = (5 + random() * (stepM - 5)) / 111_195;
    heading += random() - 0.5;
    lat += degrees * Math.cos(heading);
    lng += (degrees * Math.sin(heading)) / Math.cos((lat * Math.PI) / 180);
    return roundPoint({ lat, lng });
  });
  return { ...measureOutline({ points, roads: [], memos: [] }), mode: 'walk' };
}
