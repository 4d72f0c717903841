import { err } from 'neverthrow';
import { createStore } from 'zustand/vanilla';
import type { Camera } from '@/core/map/camera';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { STREET_ZOOM } from './link-spot';
import type { Locator } from './locator';

const PATIENCE_MS = 15_000;

export type LocateCommand = ReturnType<typeof createLocateCommand>;

/** What the Locate button does. A touch on the map cancels the move. */
export function createLocateCommand(camera: Camera, locator: Locator) {
  const state = createStore(() => ({ locating: false }));
  let touchesAtPress = 0;

  async function find(): ReturnType<Locator['findPosition']> {
    if (!(await locator.isAllowed({ ask: true }))) return err('denied');
    return new Promise((answer) => {
      const timer = setTimeout(() => answer(err('unavailable')), PATIENCE_MS);
      void locator
        .findPosition({ ask: true })
        .then(answer)
        .finally(() => clearTimeout(timer));
    });
  }

  async function run() {
    camera.markTouched();
    touchesAtPress = camera.touches();
    if (state.getState().locating) return;
    state.setState({ locating: true });
    const fix = await find();
    state.setState({ locating: false });
    if (fix.isErr())
      return notify({ tone: 'error', ...strings.home.location[fix.error] });
    if (camera.touches() !== touchesAtPress) return;
    const zoom = Math.max(camera.viewport().zoom, STREET_ZOOM);
    camera.show({ ...fix.value, zoom }, { eased: true });
  }

  return { state, run };
}
