import { groundFrom } from './earth';
import { openHome, shownMetres } from './home';
import { expect } from './test';

export const ROAD_LIMIT =
  'Segments are limited to 4 km; add an intermediate point.';

/** Opens Road-follow, and gives a way to tap places and the requests made. */
export async function openRoads(page, fingers, spot) {
  const requests = [];
  page.on(
    'request',
    (request) =>
      request.url().includes('/route/road') && requests.push(request),
  );
  const { at } = await openHome(page, spot);
  await page.getByTestId('tool-road').tap();
  const step = groundFrom(spot, 1, 1);
  const positionOf = ({ lat, lng }) =>
    at(
      (lng - spot.lng) / (step.lng - spot.lng),
      (lat - spot.lat) / (step.lat - spot.lat),
    );
  return {
    requests,
    positionOf,
    tap: (...places) => fingers.taps(...places.map(positionOf)),
  };
}

export const expectAbout = (page, metres) =>
  expect
    .poll(async () => Math.abs((await shownMetres(page)) / metres - 1))
    .toBeLessThan(0.03);

export async function chooseMode(page, name) {
  await page.getByTestId('summary').tap();
  await page.getByRole('radio', { name }).tap();
  await page.getByRole('button', { name: 'Close', exact: true }).tap();
}
