import { MONACO, openHome, seedDraft } from './home';

/** From Monaco's harbour side, up the hill behind it. */
export const CLIMB = [
  { lat: MONACO.lat, lng: MONACO.lng + 0.001 },
  { lat: MONACO.lat + 0.002, lng: MONACO.lng - 0.002 },
];

export const chartOf = (page) => page.getByRole('slider');

export async function openClimb(page, origin = '') {
  await seedDraft(page, { points: CLIMB });
  return openHome(page, MONACO, origin);
}
