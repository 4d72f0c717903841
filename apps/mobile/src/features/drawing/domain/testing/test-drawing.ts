import { createCamera } from '@/core/map/camera';
import { FRAME_MS, startTestClock } from '@/core/map/testing/test-clock';
import { toGround, toScreen } from '@/core/map/viewport';
import { notices } from '@/core/notices/notices';
import { createDrafts, NO_DRAFTS } from '../drafts';
import { createDrawing } from '../drawing';
import { appendPoints } from '../edits/add-points';
import { createHints } from '../hints';

/** On the equator at this zoom, a point on screen is five metres. */
export const ZOOM_5M = Math.log2((2 * Math.PI * 6_371_008) / 5 / 512);

/**
 * The drawing tools on a screen of 400 by 800, driven by touch events on a
 * stopped clock. Positions are [x, y]. The open map is from y = 50 to 550, so
 * the crosshair is at [200, 300].
 */
export function createTestDrawing({
  tool = 'tap',
  spot = { lat: 0, lng: 0, zoom: ZOOM_5M },
  size = { width: 400, height: 800 },
  drafts = createDrafts(NO_DRAFTS),
  ...services
} = {}) {
  const clock = startTestClock();
  notices.setState({ current: undefined });
  const camera = createCamera();
  camera.resize(size);
  camera.setOpenArea({ x: 0, y: 50, ...size, height: size.height - 300 });
  camera.setDock(250);
  camera.setButtons({ width: 60, height: 100 });
  camera.show(spot);
  clock.runAll();

  let ticks = 0;
  const drawing = createDrawing({
    drafts,
    camera,
    hints: createHints([]),
    tick: () => (ticks += 1),
    findRoad: async () => ({ geometry: [] }),
    isPremium: () => true,
    offerPremium() {},
    ...services,
  });
  drawing.chooseTool(tool);

  const wait = (ms) => clock.tick(ms);
  const touch = ([x, y], id = 0, more) => ({
    id,
    x,
    y,
    timeMs: clock.now,
    ...more,
  });
  const down = (...at) => drawing.touches.down(touch(...at));
  const move = (...at) => drawing.touches.move([touch(...at)]);
  const up = (...at) => drawing.touches.up(touch(...at));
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

  /** Puts a finger down and moves it, without lifting it. */
  function press(corners, { holdMs = 0, stepPt } = {}) {
    down(corners[0]);
    wait(holdMs);
    slide(corners, stepPt);
  }

  return {
    ...drawing,
    clock,
    wait,
    touch,
    down,
    move,
    up,
    slide,
    press,
    ground,
    screen,
    ticks: () => ticks,
    tap(...positions) {
      for (const at of positions) {
        down(at);
        wait(40);
        up(at);
        wait(80);
      }
    },
    drag(corners, options) {
      press(corners, options);
      up(corners.at(-1));
    },
    /** Adds points without a gesture. */
    put: (...positions) => drafts.apply(appendPoints(positions.map(ground))),
    /** Pans the map until a screen position is under the crosshair. */
    aimAt: ([x, y]) => drawing.pointer.nudge({ x: x - 200, y: y - 300 }),
    /** The route's vertices as whole screen positions. */
    points: () => drafts.draft().points.map(screen),
    draft: () => drafts.draft(),
    metres: () => drafts.draft().distanceM,
    liveState: () => drawing.live.state.getState(),
    notice: () => notices.getState().current,
  };
}

/** Positions from their coordinates in a row: `xy(1, 2, 3, 4)` is two. */
export const xy = (...numbers) =>
  numbers.flatMap((x, i) => (i % 2 ? [] : [[x, numbers[i + 1]]]));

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
    60 + 2 * Math.floor(i / 100),
  ]);
