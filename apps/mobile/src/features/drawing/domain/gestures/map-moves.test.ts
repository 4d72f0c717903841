import { expect, test } from 'vitest';
import { createTestDrawing, xy } from '../testing/test-drawing';

test('the ground stays under the finger, and a slow release does not glide', () => {
  const app = createTestDrawing();
  const ground = app.ground([100, 100]);
  app.drag(xy(100, 100, 300, 250));
  app.wait(3000);
  expect([app.screen(ground), app.points()]).toEqual([[300, 250], []]);
});

test('a fast pan that pauses before it lifts does not glide', () => {
  const app = createTestDrawing();
  const ground = app.ground([100, 100]);
  app.press(xy(100, 100, 300, 100), { stepPt: 25 });
  app.wait(120);
  app.up([300, 100]);
  app.wait(3000);
  expect(app.screen(ground)).toEqual([300, 100]);
});

test('a fling glides on and comes to rest', () => {
  const app = createTestDrawing();
  const ground = app.ground([100, 100]);
  app.drag(xy(100, 100, 200, 100), { stepPt: 20 });
  app.wait(3000);
  expect(app.screen(ground)).toEqual([542, 100]);
  expect(app.camera.state.getState().settled).toBe(app.camera.viewport());
});

test('the touch that stops a glide adds nothing', () => {
  const app = createTestDrawing();
  app.drag(xy(100, 100, 200, 100), { stepPt: 20 });
  app.wait(100);
  const view = app.camera.viewport();
  app.tap([200, 300]);
  app.wait(3000);
  expect([app.camera.viewport(), app.points()]).toEqual([view, []]);
});

test.each([
  ['tap', [240, 260]],
  ['trace', [200, 200]],
])(
  'in %s two fingers hold the ground, and the one that stays leaves it at %j',
  (tool, end) => {
    const app = createTestDrawing({ tool });
    const { zoom } = app.camera.viewport();
    const between = app.ground([150, 100]);
    app.down([100, 100]);
    app.down([200, 100], 1);
    app.down([20, 500], 2);
    app.touches.move([app.touch([100, 200]), app.touch([300, 200], 1)]);
    app.up([300, 200], 1);
    app.slide(xy(100, 200, 140, 260), 40);
    app.up([140, 260]);
    app.up([20, 500], 2);
    app.wait(3000);
    expect(app.camera.viewport().zoom).toBeCloseTo(zoom + 1);
    expect([app.screen(between), app.points()]).toEqual([end, []]);
  },
);

test('the marks and the stored view wait until the finger has lifted', () => {
  const app = createTestDrawing();
  const { settled } = app.camera.state.getState();
  app.press(xy(100, 100, 300, 400));
  app.wait(1000);
  expect(app.camera.state.getState()).toMatchObject({ settled, moving: true });
});

test.each(['tap', 'trace'])(
  'in %s a finger on a button draws nothing, but is half a pinch',
  (tool) => {
    const app = createTestDrawing({ tool });
    const { zoom } = app.camera.viewport();
    app.touches.down(app.touch([300, 300]), { muted: true });
    app.up([300, 300]);
    app.touches.down(app.touch([300, 300], 1), { muted: true });
    app.drag(xy(200, 300, 100, 300));
    expect(app.points()).toEqual([]);
    expect(app.camera.viewport().zoom).toBeCloseTo(zoom + 1);
  },
);

test.each(['tap', 'pointer', 'trace', 'road'])(
  'behind a sheet, %s moves the map and edits nothing',
  (tool) => {
    const app = createTestDrawing({ tool });
    app.put(...xy(100, 100, 200, 100, 200, 200));
    const before = app.draft();
    const dismiss = () => app.camera.setSheet(undefined);
    app.camera.setSheet({ heightPt: 300, dismiss });
    app.drag(xy(200, 100), { holdMs: 900 });
    app.drag(xy(200, 100, 260, 100));
    app.tap([50, 300], [55, 305]);
    expect(app.draft()).toBe(before);
    expect(app.points()[1]).toEqual([260, 100]);
    expect(app.camera.state.getState().sheet).toBeUndefined();
  },
);
