import {
  mapSpotSchema,
  MAX_ZOOM,
  type MapSpot,
} from '@route-distance/contract';

/** Close enough to tell streets apart. */
export const STREET_ZOOM = 15;

/** The spot in a link's query, if it names one. */
export function spotInLink({
  lat,
  lng,
  zoom,
}: Record<string, unknown>): MapSpot | undefined {
  const number = (text: unknown) =>
    typeof text === 'string' && text.trim() ? Number(text) : NaN;
  const wanted = number(zoom);
  return mapSpotSchema.safeParse({
    lat: number(lat),
    lng: number(lng),
    zoom: Number.isNaN(wanted)
      ? STREET_ZOOM
      : Math.max(0, Math.min(MAX_ZOOM, wanted)),
  }).data;
}
