import { measureOutline } from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { activeTabOf } from '../drafts';
import { putMemo } from '../edits/memos';
import { createTestDrawing, memoOn, xy } from '../testing/test-drawing';
import { TOOLS } from '../tool-store';

const ROUTE = xy(100, 100, 300, 100, 300, 300, 100, 300, 100, 200);
const finger = fc.constantFrom(0, 0, 0, 1, 2);
const position = fc.oneof(
  fc.constantFrom(...ROUTE, [200, 100]),
  fc.tuple(fc.nat(400), fc.nat(600)),
);
const action = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.tuple(
      fc.constantFrom('down', 'move', 'up'),
      position,
      finger,
    ),
  },
  {
    weight: 5,
    arbitrary: fc.tuple(
      fc.constantFrom('press', 'drag', 'drag'),
      fc.array(position, { minLength: 1, maxLength: 3 }),
      fc.record({
        holdMs: fc.constantFrom(0, 600),
        stepPt: fc.constantFrom(6, 30),
      }),
    ),
  },
  { weight: 2, arbitrary: fc.tuple(fc.constant('wait'), fc.nat(900)) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constant('chooseTool'), fc.constantFrom(...TOOLS)),
  },
  {
    weight: 4,
    arbitrary: fc.tuple(
      fc.constantFrom(
        'undo',
        'redo',
        'clear',
        'cancel',
        'add',
        'pickUp',
        'place',
        'remove',
        'recentre',
      ),
    ),
  },
);

test('no run of touches leaves a gesture or ink stuck, and Undo leads back', () => {
  fc.assert(
    fc.property(fc.array(action, { maxLength: 40, size: 'max' }), (actions) => {
      const app = createTestDrawing({ findRoad: () => new Promise(() => {}) });
      const home = app.camera.spot();
      app.put(...ROUTE);
      app.drafts.apply(putMemo(memoOn(2)));
      const { points, roads, memos } = app.draft();
      const steps = () => activeTabOf(app.drafts.state.getState()).past.length;
      const commands = {
        ...app,
        ...app.pointer,
        cancel: app.touches.cancel,
        recentre: () => app.camera.show(home),
        undo: () => steps() > 2 && app.undo(),
      };
      for (const [name, ...values] of actions) commands[name](...values);

      for (const id of [0, 1, 2]) app.up([200, 200], id);
      app.chooseTool('tap');
      app.tools.closeMemo();
      app.wait(20_000);
      expect(app.liveState()).toEqual({});
      expect(app.touches.isActive()).toBe(false);
      expect(app.camera.state.getState().moving).toBe(false);
      expect(app.clock.countTimers()).toBe(0);
      expect(app.metres()).toBe(measureOutline(app.draft()).distanceM);

      while (steps() > 2) app.undo();
      expect(app.draft()).toMatchObject({ points, roads, memos });
      app.camera.show(home);
      app.tap([20, 520]);
      expect(app.points()).toEqual([...ROUTE, [20, 520]]);
    }),
    { numRuns: 200 },
  );
});
