import { randomUUID } from 'node:crypto';
import { encodeRoute, pathLengthM } from '../../packages/contract/src';
import { seedStorage } from './home';

/** 1.00 km north through the sample town. */
export const KILOMETRE = [
  { lat: 30.494, lng: -40.5045 },
  { lat: 30.502993, lng: -40.5045 },
];

export const memoOn = (pointIdx, text = 'Water') => ({
  id: randomUUID(),
  pointIdx,
  text,
  createdAt: new Date().toISOString(),
});

/** A route as it is shared or saved. */
export const namedRoute = (name, { points = KILOMETRE, memos = [] } = {}) => ({
  name,
  route: encodeRoute({ points, roads: [], memos, mode: 'walk' }),
  speedKmh: 4.8,
});

/** Stores routes of `{name, points?, sync?}` on the device, newest first. */
export function seedSavedRoutes(page, routes) {
  const records = routes.map(({ name, points = KILOMETRE, sync }, i) => {
    const data = {
      ...namedRoute(name, { points }),
      id: randomUUID(),
      distanceM: pathLengthM(points),
      updatedAt: new Date(Date.UTC(2026, 9, 1) - i * 3e7).toISOString(),
      edition: '',
      sync,
    };
    return [`route/${data.id}`, JSON.stringify({ v: 1, data })];
  });
  return seedStorage(page, Object.fromEntries(records));
}

/** Saves a route with a memo to an account, as another device would. */
export const saveToAccount = (session, name, points = KILOMETRE) =>
  session.call('PUT', `/routes/${randomUUID()}`, {
    ...namedRoute(name, { points, memos: [memoOn(0)] }),
    updatedAt: new Date().toISOString(),
    baseRevision: 0,
    editId: randomUUID(),
  });

/** The visible button whose name is `name`, or matches it. */
export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const dialogButton = (page, name) =>
  button(page.getByRole('dialog'), name);

/** A saved route's row. */
export const row = (page, name) =>
  page.getByRole('button').filter({ hasText: `${name} · ` });

/** From the map to the saved routes, without loading the page again. */
export async function openSavedRoutes(page) {
  await page.getByTestId('menu').click();
  await page.getByRole('button', { name: 'Saved routes' }).click();
}

export async function saveAs(page, name) {
  await page.getByTestId('save').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await dialogButton(page, 'Save').click();
}
