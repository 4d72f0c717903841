import { mapSpotSchema, type MapSpot } from '@route-distance/contract';
import { shallow } from 'zustand/vanilla/shallow';
import type { Camera } from '@/core/map/camera';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';

const KEY = 'last-view';
const format = {
  version: 1,
  schema: mapSpotSchema,
  what: strings.home.lastView,
};

/** Gives the stored view, and stores each one that the user leaves the map on. */
export async function openLastView(
  records: Records,
  camera: Camera,
): Promise<MapSpot | undefined> {
  const opened = await records.read(KEY, format);
  let stored = opened;
  camera.state.subscribe(({ moving, touched }) => {
    if (moving || !touched || shallow(stored, camera.spot())) return;
    stored = camera.spot();
    void records.write(KEY, format, stored);
  });
  return opened;
}
