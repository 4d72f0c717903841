import type { MapSpot, Point } from '@route-distance/contract';
import type { ServerConfigStore } from '@/core/config/server-config';
import type { Camera } from '@/core/map/camera';
import { hasStreets } from '@/core/map/street-coverage';
import { STREET_ZOOM } from './link-spot';
import type { Locator } from './locator';

/** Shown until a server has named its centre. */
const WORLD: MapSpot = { lat: 20, lng: 0, zoom: 1 };

/** Nobody measures from farther out than this. */
const WORKING_ZOOM = 6;

interface OpeningViewParts {
  camera: Camera;
  locator: Locator;
  serverConfig: ServerConfigStore;
  lastView: MapSpot | undefined;
  hasDraft(): boolean;
}

export type OpeningView = ReturnType<typeof createOpeningView>;

/** Chooses where the map opens, and again as the location and the map arrive. */
export function createOpeningView(parts: OpeningViewParts) {
  const { camera, locator, serverConfig, hasDraft } = parts;
  const map = () => serverConfig.getState().config?.map;
  /** Pushing a blank map about, far out and with no route, chooses no place. */
  const isAimless = ({ zoom }: MapSpot) => zoom < WORKING_ZOOM && !hasDraft();
  const lastView =
    parts.lastView && !map() && isAimless(parts.lastView)
      ? undefined
      : parts.lastView;
  let here: Point | undefined;
  let openedBy: 'link' | 'choice' | undefined;

  function choose(): MapSpot {
    if (here && hasStreets(map()?.streetAreas, here))
      return { ...here, zoom: STREET_ZOOM };
    return lastView ?? map()?.center ?? WORLD;
  }

  function chooseAgain({ wasBlank = false } = {}) {
    const isFree =
      camera.touches() === 0 || (wasBlank && isAimless(camera.spot()));
    if (openedBy === 'choice' && isFree) camera.show(choose());
  }

  async function showFirstView() {
    openedBy = 'choice';
    chooseAgain();
    if (lastView && hasDraft()) return;
    serverConfig.subscribe(({ config }, before) => {
      if (config !== before.config) chooseAgain({ wasBlank: !before.config });
    });
    if (!(await locator.isAllowed({ ask: false }))) return;
    here = (await locator.findPosition({ ask: false })).unwrapOr(undefined);
    if (here) chooseAgain();
  }

  return {
    /** Called as the screen opens, and again for each new link. */
    show(linked: MapSpot | undefined) {
      if (linked) {
        openedBy = 'link';
        camera.show(linked);
      } else if (!openedBy) void showFirstView();
    },
  };
}
