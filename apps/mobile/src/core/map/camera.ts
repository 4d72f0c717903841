import {
  longitudeNear,
  type MapSpot,
  type Point,
} from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { createMovePlayer, easeMove, glideMove } from './camera-moves';
import { spotToFit } from './fit';
import { visibleArea, type MapLayout, type MapSheet } from './map-layout';
import { clampZoom, placeView } from './place-view';
import {
  contains,
  gap,
  middleOf,
  toGround,
  toScreen,
  type Rect,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

const SETTLE_MS = 120;
/** A revealed spot keeps this clear of the visible area's edges. */
const EDGE_PT = 16;

export interface CameraState extends MapLayout {
  readonly viewport: Viewport;
  /** The view in which the map last stood still with no finger on it. */
  readonly settled: Viewport;
  readonly moving: boolean;
  /** Whether the user has touched the map or one of its controls. */
  readonly touched: boolean;
}

export type Camera = ReturnType<typeof createCamera>;

function spotAt(view: Viewport, at: ScreenPoint): MapSpot {
  const { lat, lng } = toGround(view, at);
  return { lat, lng: longitudeNear(lng, 0), zoom: view.zoom };
}

/** The one truth of what the map shows. The map follows it, and never leads. */
export function createCamera() {
  const nowhere = { lat: 0, lng: 0, zoom: 0, width: 0, height: 0 };
  const state = createStore<CameraState>(() => ({
    viewport: nowhere,
    settled: nowhere,
    openArea: { x: 0, y: 0, width: 0, height: 0 },
    dockPt: 0,
    buttons: { width: 0, height: 0 },
    moving: false,
    touched: false,
  }));
  const moves = createMovePlayer(setView);
  let touches = 0;
  let held = false;
  let settling: ReturnType<typeof setTimeout> | undefined;
  /** What was last asked for at the focus. It is kept there as layout shifts. */
  let shown: (() => MapSpot) | undefined;
  /** What a run of zooms is about. Far out, the view alone would forget it. */
  let pivot: { ground: Point; at: ScreenPoint } | undefined;

  const viewport = () => state.getState().viewport;
  const focus = () => middleOf(state.getState().openArea);
  const goal = () => moves.goal() ?? viewport();

  function settleSoon() {
    clearTimeout(settling);
    if (held || moves.kind() || !state.getState().moving) return;
    settling = setTimeout(
      () => state.setState({ moving: false, settled: viewport() }),
      SETTLE_MS,
    );
  }

  function setView(view: Viewport) {
    if (!Number.isFinite(view.lat + view.lng + view.zoom)) return;
    state.setState({ viewport: view, moving: true });
    settleSoon();
  }

  function jumpTo(view: Viewport) {
    moves.stop();
    shown = pivot = undefined;
    setView(view);
  }

  /** No command moves the map from under a finger. */
  function command(spot: MapSpot, at: ScreenPoint, { eased = false } = {}) {
    if (held) return false;
    shown = pivot = undefined;
    if (eased) moves.play(easeMove(viewport(), spot, at, 'ease'));
    else jumpTo(placeView(viewport(), spot, at));
    return true;
  }

  function show(spot: () => MapSpot, options?: { eased?: boolean }) {
    if (command(spot(), focus(), options)) shown = spot;
  }

  function relayout(size: Size, openArea: Rect) {
    const kept = spotAt(goal(), focus());
    moves.stop();
    state.setState({ openArea });
    // A dock that grows with its figures must not shift a stroke's ground.
    if (held && size === viewport()) return;
    setView(placeView(size, shown?.() ?? kept, focus()));
    state.setState({ settled: viewport() });
  }

  function pivotAt(at: ScreenPoint) {
    return pivot && gap(pivot.at, at) < 1
      ? pivot
      : { ground: toGround(goal(), at), at };
  }

  function markTouched() {
    touches += 1;
    shown = undefined;
    if (!state.getState().touched) state.setState({ touched: true });
  }

  return {
    state,
    viewport,
    focus,
    markTouched,
    /** How often the user has touched the map so far. */
    touches: () => touches,
    /** The ground and zoom at the focus. */
    spot: () => spotAt(viewport(), focus()),
    /** The kind of move that is playing, if any. */
    playing: moves.kind,

    resize({ width, height }: Size) {
      if (width !== viewport().width || height !== viewport().height)
        relayout({ width, height }, state.getState().openArea);
    },
    setOpenArea: (openArea: Rect) => relayout(viewport(), openArea),
    setDock: (dockPt: number) => state.setState({ dockPt }),
    setButtons: (buttons: Size) => state.setState({ buttons }),
    setSheet: (sheet: MapSheet | undefined) => state.setState({ sheet }),

    isHeld: () => held,
    /** A finger is on the map, until `release`. Only it may `jumpTo`. */
    hold() {
      held = true;
      clearTimeout(settling);
      if (moves.kind() !== 'follow') moves.stop();
      markTouched();
    },
    release() {
      held = false;
      settleSoon();
    },
    jumpTo,
    /** Sets the zoom by a pinch, keeping the ground at the focus. */
    pinchTo(zoom: number) {
      const about = pivotAt(focus());
      jumpTo(placeView(viewport(), { ...about.ground, zoom }, about.at));
      pivot = about;
    },
    glide: (velocity: ScreenPoint) =>
      moves.play(glideMove(viewport(), velocity)),
    /** Eases the ground at a screen position to the focus, whatever touches. */
    follow: (at: ScreenPoint) =>
      moves.play(
        easeMove(viewport(), spotAt(viewport(), at), focus(), 'follow'),
      ),
    /** Stops a glide where it is, and takes an eased move to its end. */
    arrive() {
      const view = goal();
      moves.stop();
      if (view === viewport()) settleSoon();
      else setView(view);
    },

    show: (spot: MapSpot, options?: { eased: boolean }) =>
      show(() => spot, options),
    fit(
      path: readonly Point[],
      options?: { eased?: boolean; closestZoom?: number },
    ) {
      const area = () => state.getState().openArea;
      if (path.length > 0)
        show(() => spotToFit(path, area(), options?.closestZoom), options);
    },
    /** Centres on a point, if it is out of sight or behind a sheet. */
    reveal(point: Point) {
      const view = goal();
      const area = visibleArea(state.getState());
      if (!contains(area, toScreen(view, point), -EDGE_PT))
        command({ ...point, zoom: view.zoom }, middleOf(area), { eased: true });
    },
    /** Zooms, keeping the ground at `about` where it is. */
    zoomBy(
      levels: number,
      { about = middleOf(visibleArea(state.getState())), eased = false } = {},
    ) {
      const kept = pivotAt(about);
      const zoom = clampZoom(goal().zoom + levels, viewport());
      if (command({ ...kept.ground, zoom }, about, { eased })) pivot = kept;
    },
  };
}
