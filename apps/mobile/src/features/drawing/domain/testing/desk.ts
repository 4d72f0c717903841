import { vi } from 'vitest';
import { createCamera } from '@/core/map/camera';
import { toGround, toScreen } from '@/core/map/viewport';
import { notices } from '@/core/notices/notices';
import { createDrafts, NO_DRAFTS } from '../drafts';
import { createDrawing } from '../drawing';
import { appendPoints } from '../edits/add-points';

/** On the equator at this zoom, a point on screen is five metres. */
export const ZOOM_5M = Math.log2((2 * Math.PI * 6_371_008) / 5 / 512);
const FRAME_MS = 16;

/**
 * The drawing tools on a fake map of 400 by 800, driven by lists of touch
 * events on a fake clock. Positions are [x, y]; the crosshair is at [200, 300].
 */
export function createDesk({
  tool = 'tap',
  spot = { lat: 0, lng: 0, zoom: ZOOM_5M },
  drafts = createDrafts(NO_DRAFTS),
  findRoad = vi.fn(),
} = {}) {
  vi.useFakeTimers();
  notices.setState({ current: undefined });
  const camera = createCamera();
  camera.resize({ width: 400, height: 800 });
  camera.setOpenArea({ x: 0, y: 50, width: 400, height: 500 });
  camera.show(spot);
  const map = { panning: true, stopGlide: vi.fn() };
  camera.attach({
    moveTo: camera.report,
    setPanning: (on) => (map.panning = on),
    stopGlide: map.stopGlide,
  });

  const tick = vi.fn();
  const drawing = createDrawing({ drafts, camera, tick, findRoad });
  drawing.session.setState({ tool });
  const wait = (ms) => vi.advanceTimersByTime(ms);
  const send =
    (phase) =>
    ([x, y], id = 0) =>
      drawing.touches[phase]({ id, x, y, timeMs: Date.now() });
  const [down, move, up] = ['down', 'move', 'up'].map(send);
  const ground = ([x, y]) => toGround(camera.viewport(), { x, y });
  const screen = (point) => {
    const { x, y } = toScreen(camera.viewport(), point);
    return [Math.round(x) + 0, Math.round(y) + 0];
  };

  /** Moves a finger that is down through the corners, `stepPt` a frame. */
  function slide(corners, stepPt = 4) {
    corners.slice(1).forEach(([x, y], i) => {
      const [fromX, fromY] = corners[i];
      const steps = Math.ceil(Math.hypot(x - fromX, y - fromY) / stepPt);
      for (let step = 1; step <= steps; step++) {
        wait(FRAME_MS);
        move([
          fromX + ((x - fromX) * step) / steps,
          fromY + ((y - fromY) * step) / steps,
        ]);
      }
    });
  }

  return {
    ...drawing,
    map,
    tick,
    wait,
    down,
    move,
    up,
    slide,
    ground,
    screen,
    tap(...positions) {
      for (const at of positions) {
        down(at);
        wait(40);
        up(at);
        wait(80);
      }
    },
    drag(corners, { holdMs = 0, stepPt } = {}) {
      down(corners[0]);
      wait(holdMs);
      slide(corners, stepPt);
      up(corners.at(-1));
    },
    /** Adds points without a gesture. */
    put: (...positions) => drafts.apply(appendPoints(positions.map(ground))),
    /** Pans the map until a screen position is under the crosshair. */
    aimAt: ([x, y]) => camera.nudge({ x: x - 200, y: y - 300 }),
    /** The route's vertices as whole screen positions. */
    points: () => drafts.draft().points.map(screen),
    draft: () => drafts.draft(),
    liveState: () => drawing.live.state.getState(),
    notice: () => notices.getState().current,
  };
}

export const memoOn = (pointIdx, text = 'Water') => ({
  id: crypto.randomUUID(),
  pointIdx,
  text,
  createdAt: '2027-01-01T00:00:00.000Z',
});

/** So many positions in rows 2 points apart, from the top left down. */
export const crowd = (count) =>
  Array.from({ length: count }, (_, i) => [
    10 + 2 * (i % 100),
    10 + 2 * Math.floor(i / 100),
  ]);
