import type { MapSpot } from '@route-distance/contract';
import type { ServerConfigStore } from '@/core/config/server-config';
import type { Camera } from '@/core/map/camera';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { STREET_ZOOM } from './link-spot';
import type { Locator } from './locator';

/** Shown until a server has named its centre. */
const WORLD: MapSpot = { lat: 20, lng: 0, zoom: 1 };

export interface ViewParts {
  camera: Camera;
  locator: Locator;
  serverConfig: ServerConfigStore;
  lastView: MapSpot | undefined;
  hasDraft(): boolean;
}

export type Views = ReturnType<typeof createViews>;

/** Chooses where the map looks, at the start and on Locate. */
export function createViews({
  camera,
  locator,
  serverConfig,
  lastView,
  hasDraft,
}: ViewParts) {
  /** Each choice outdates the answers that earlier ones still wait for. */
  let turn = 0;
  let opened = false;

  /** Gives a way to move the map that lapses at a touch or a later choice. */
  function whileUntouched() {
    const myTurn = ++turn;
    return (spot: MapSpot) => {
      if (myTurn === turn && camera.touches() === 0) camera.show(spot);
    };
  }

  function showFirstView() {
    const show = whileUntouched();
    const centre = () => serverConfig.getState().config?.map.center;
    show(lastView ?? centre() ?? WORLD);
    if (lastView && hasDraft()) return;
    if (!lastView && !centre()) serverConfig.subscribe(() => show(centre()!));
    void locator.locate({ ask: false }).then((fix) =>
      fix.map((here) => {
        show({ ...here, zoom: STREET_ZOOM });
        turn += 1;
      }),
    );
  }

  return {
    /** Called as the screen opens, and again for each new link. */
    open(linked: MapSpot | undefined) {
      if (linked) {
        turn += 1;
        camera.show(linked);
      } else if (!opened) showFirstView();
      opened = true;
    },
    async locate() {
      camera.markTouched();
      const touches = camera.touches();
      const fix = await locator.locate({ ask: true });
      if (fix.isErr())
        return notify({ tone: 'error', ...strings.home.location[fix.error] });
      if (camera.touches() !== touches) return;
      camera.show(
        { ...fix.value, zoom: Math.max(camera.viewport().zoom, STREET_ZOOM) },
        { eased: true },
      );
    },
  };
}
