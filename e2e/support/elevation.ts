import { openHome, seedDraft, TOWN } from './home';

const HILLSIDE = { ...TOWN, lat: 30.503, lng: -40.492 };

/** From the edge of the sample town, up its hill. */
export const CLIMB = [
  { lat: HILLSIDE.lat, lng: HILLSIDE.lng - 0.001 },
  { lat: HILLSIDE.lat + 0.002, lng: HILLSIDE.lng + 0.002 },
];

export const chartOf = (page) => page.getByRole('slider');
export const sheetOf = (page) =>
  page.getByRole('dialog', { name: 'Elevation' });

export async function figure(page, name) {
  const label = await page
    .getByRole('group', { name })
    .getAttribute('aria-label');
  return parseFloat(label.slice(name.length));
}

export async function openClimb(page) {
  await seedDraft(page, { points: CLIMB });
  return openHome(page, HILLSIDE);
}
