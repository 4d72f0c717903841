import { expect, test } from 'vitest';
import { createTestDrawing, xy } from '../testing/test-drawing';

test.each([0, 45, 90, 135, 180, 225, 270, 315])(
  'a restart 20 pt off at %i° adds under half a percent',
  (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    const missed = [200 + 20 * Math.cos(angle), 300 + 20 * Math.sin(angle)];
    const app = createTestDrawing({ tool: 'trace' });
    app.drag(xy(60, 300, 200, 300));
    app.drag([missed, ...xy(250, 300, 340, 300)]);
    expect(Math.abs(app.metres() / 1400 - 1)).toBeLessThan(0.005);
  },
);

test('a finger that misses the end and slides onto it adds nothing for that', () => {
  const app = createTestDrawing({ tool: 'trace' });
  app.drag(xy(60, 300, 200, 300));
  app.drag(xy(205, 318, 196, 300, 340, 300));
  expect(app.points()).toEqual(xy(60, 300, 200, 300, 340, 300));
});

test('a corner just after an exact restart is kept', () => {
  const app = createTestDrawing({ tool: 'trace' });
  app.drag(xy(60, 300, 200, 300));
  app.drag(xy(200, 300, 210, 300, 210, 200));
  expect(app.points()).toEqual(xy(60, 300, 200, 300, 210, 300, 210, 200));
});
