import { randomUUID } from 'node:crypto';
import { encodeRoute, roundPoint } from '@route-distance/contract';

export const WHEN = '2026-05-01T09:30:00.000Z';

/** A winding line with points about `stepM` apart, as a finger draws one. */
export function tracedPoints(count, stepM = 12) {
  let lat = 43.73;
  let lng = 7.42;
  return Array.from({ length: count }, (_, i) => {
    const heading = Math.sin(i / 17) * 2 + i / 150;
    lat += (Math.cos(heading) * stepM) / 111_195;
    lng += (Math.sin(heading) * stepM) / 80_350;
    return roundPoint({ lat, lng });
  });
}

export function namedRoute({
  points = 3,
  memos = 1,
  roadPoints = 0,
  text = 'Water here',
} = {}) {
  const route = encodeRoute({
    points: tracedPoints(points),
    roads: roadPoints ? [{ fromIdx: 0, via: tracedPoints(roadPoints) }] : [],
    memos: Array.from({ length: memos }, () => ({
      id: randomUUID(),
      pointIdx: 0,
      text,
      createdAt: WHEN,
    })),
    mode: 'walk',
  });
  return { name: 'Harbour loop', speedKmh: 4.8, route };
}

export const routePut = (changes = {}) => ({
  ...namedRoute(),
  updatedAt: WHEN,
  baseRevision: 0,
  editId: randomUUID(),
  ...changes,
});

export const newRoutePath = () => `/routes/${randomUUID()}`;

export const contactMessage = (body = 'The map is blank at zoom 3.') => ({
  category: 'problem',
  body,
  appVersion: '0.1.0',
  sentAt: WHEN,
});

/** The settings of a deployment whose mail goes to `SMTP_URL`. */
export const deployment = (SMTP_URL) => ({
  PUBLIC_URL: 'https://routes.example.com',
  SUPPORT_EMAIL: 'support@example.com',
  SMTP_URL,
});
