import { createTestDrawing } from './test-drawing';

/**
 * Road-follow in a town whose streets run east and west, 100 points (500 m)
 * apart. A road between two spots takes a bend 10 points south on foot; by
 * bike it is 30 points going east, and 60 going west. Calls wait to be answered.
 */
export function createTestRoads(options?) {
  const calls = [];
  const open = [];
  const findRoad = (request) =>
    new Promise((resolve, reject) => {
      calls.push(request);
      open.push({ request, resolve, reject });
    });
  const app = createTestDrawing({ tool: 'road', findRoad, ...options });
  const settle = () => app.clock.tickAsync(0);

  function roadFor({ from, to, mode }) {
    const [a, b] = [from, to]
      .map(app.screen)
      .map(([x, y]) => [x, Math.round(y / 100) * 100]);
    const bend = mode !== 'bike' ? 10 : b[0] > a[0] ? 30 : 60;
    return {
      geometry: [a, [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2 + bend], b].map(
        app.ground,
      ),
    };
  }

  /** Answers calls until none is left. `reply` may give or throw another answer. */
  async function answer(reply?) {
    await settle();
    for (let call; (call = open.shift()); await settle()) {
      try {
        call.resolve(reply?.(call.request) ?? roadFor(call.request));
      } catch (error) {
        call.reject(error);
      }
    }
  }

  return {
    ...app,
    calls,
    roadFor,
    answer,
    async follow(...positions) {
      app.tap(...positions);
      await answer();
      app.wait(500);
    },
    kinds: () => app.draft().segments.map(({ kind }) => kind),
    /** Each road leg's points between its vertices, as screen positions. */
    vias: () =>
      app.draft().roads.map(({ via }) => via.map(app.screen).join(' ')),
  };
}
