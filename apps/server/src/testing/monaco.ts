import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Third-party data, kept beside the repository and not in it. */
export const MONACO_DIR = resolve('../shared/map-data/monaco');
export const hasMonaco = existsSync(MONACO_DIR);

export const MONACO_PLACES = {
  casino: { lat: 43.7394, lng: 7.4273 },
  palace: { lat: 43.7314, lng: 7.421 },
  market: { lat: 43.7325, lng: 7.4189 },
  beach: { lat: 43.746, lng: 7.4335 },
  chapel: { lat: 43.7373, lng: 7.4212 },
  northQuay: { lat: 43.7366, lng: 7.4262 },
  southQuay: { lat: 43.7331, lng: 7.4256 },
  laTurbie: { lat: 43.7453, lng: 7.4011 },
  eze: { lat: 43.7289, lng: 7.3621 },
};
