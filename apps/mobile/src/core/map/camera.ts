import {
  longitudeNear,
  MAX_ZOOM,
  type MapSpot,
  type Point,
} from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { spotToFit } from './fit';
import type { MapDriver } from './map-driver';
import {
  centreFor,
  middleOf,
  toGround,
  toScreen,
  type Rect,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

const EASE_MS = 250;
const SETTLE_MS = 120;
/** A low sheet may cover this much of the open area's foot. */
const EDGE_PT = 60;

export interface CameraState {
  viewport: Viewport;
  /** The part of the map that no panel covers. Its middle is the focus. */
  openArea: Rect;
  /** The zoom at which the map last stood still. */
  settledZoom: number;
  moving: boolean;
  /** Whether the user has touched the map or one of its controls. */
  touched: boolean;
}

export type Camera = ReturnType<typeof createCamera>;

/** Knows what a map shows, and moves it about the middle of its open part. */
export function createCamera() {
  const nothing = { width: 0, height: 0 };
  const state = createStore<CameraState>(() => ({
    viewport: { lat: 0, lng: 0, zoom: 0, ...nothing },
    openArea: { x: 0, y: 0, ...nothing },
    settledZoom: 0,
    moving: false,
    touched: false,
  }));
  let touches = 0;
  let driver: MapDriver | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;
  /** Where an eased move is heading, so that quick presses add up. */
  let heading: { centre: MapSpot; untilMs: number } | undefined;
  /** Shows the view again as layout shifts, until the map is up and touched. */
  let showAgain: (() => void) | undefined;

  const viewport = () => state.getState().viewport;
  const focus = () => middleOf(state.getState().openArea);
  const goal = (): Viewport =>
    heading && Date.now() < heading.untilMs
      ? { ...viewport(), ...heading.centre }
      : viewport();

  function report(centre: MapSpot) {
    state.setState({ viewport: { ...viewport(), ...centre }, moving: true });
    clearTimeout(settling);
    settling = setTimeout(
      () => state.setState({ moving: false, settledZoom: viewport().zoom }),
      SETTLE_MS,
    );
  }

  /** Brings `spot` to the screen position `at`. */
  function place(spot: MapSpot, at: ScreenPoint, { eased = false } = {}) {
    const zoom = Math.max(0, Math.min(MAX_ZOOM, spot.zoom));
    const wanted = centreFor(viewport(), { ...spot, zoom }, at);
    const centre = { ...wanted, lng: longitudeNear(wanted.lng, 0) };
    heading = eased ? { centre, untilMs: Date.now() + 2 * EASE_MS } : undefined;
    if (driver) driver.moveTo(centre, eased ? EASE_MS : 0);
    else
      state.setState({
        viewport: { ...viewport(), ...centre },
        settledZoom: zoom,
      });
  }

  function show(spot: () => MapSpot, options?: { eased: boolean }) {
    showAgain = () => place(spot(), focus());
    place(spot(), focus(), options);
  }

  function relayout(change: Partial<CameraState>) {
    state.setState(change);
    if (!driver || !state.getState().touched) showAgain?.();
  }

  return {
    state,
    viewport,
    focus,
    place,
    report,
    attach: (next: MapDriver | null) => void (driver = next ?? undefined),
    resize: ({ width, height }: Size) =>
      relayout({ viewport: { ...viewport(), width, height } }),
    setOpenArea: (openArea: Rect) => relayout({ openArea }),
    setPanning: (panning: boolean) => driver?.setPanning(panning),
    stopGlide: () => driver?.stopGlide(),
    /** How often the user has touched the map so far. */
    touches: () => touches,
    markTouched() {
      touches += 1;
      if (!state.getState().touched) state.setState({ touched: true });
    },
    /** The ground and zoom at the focus. */
    spot(): MapSpot {
      const { lat, lng } = toGround(viewport(), focus());
      return { lat, lng: longitudeNear(lng, 0), zoom: viewport().zoom };
    },
    show: (spot: MapSpot, options?: { eased: boolean }) =>
      show(() => spot, options),
    fit(path: readonly Point[], options?: { eased: boolean }) {
      if (path.length > 0)
        show(() => spotToFit(path, state.getState().openArea), options);
    },
    /** Centres on a point, if it is out of the open area or behind its edges. */
    reveal(point: Point) {
      const view = goal();
      const at = toScreen(view, point);
      const { width, height } = state.getState().openArea;
      const { x, y } = focus();
      if (
        Math.abs(at.x - x) > width / 2 ||
        at.y < y - height / 2 ||
        at.y > y + height / 2 - EDGE_PT
      ) {
        place({ ...point, zoom: view.zoom }, { x, y }, { eased: true });
      }
    },
    /** Zooms, keeping the ground at `about` where it is. */
    zoomBy(levels: number, { about = focus(), eased = false } = {}) {
      const view = goal();
      place({ ...toGround(view, about), zoom: view.zoom + levels }, about, {
        eased,
      });
    },
    /** Moves the focus over the ground by so many points. */
    nudge(by: ScreenPoint) {
      const { x, y } = focus();
      const view = viewport();
      place(
        { ...toGround(view, { x: x + by.x, y: y + by.y }), zoom: view.zoom },
        { x, y },
      );
    },
    /** Stops a glide or an eased move where it was last seen. */
    halt() {
      const { lat, lng, zoom } = viewport();
      heading = undefined;
      if (state.getState().moving) driver?.moveTo({ lat, lng, zoom }, 0);
    },
  };
}
