import { pathLengthM } from '@route-distance/contract';
import { expect, test } from 'vitest';
import {
  createTestDrawing,
  crowd,
  xy,
} from '../../domain/testing/test-drawing';
import { createRouteSources } from './route-sources';

test('the map always gets the whole line, and its body only when that changes', () => {
  const app = createTestDrawing();
  const sourcesOf = createRouteSources();
  let body;
  function send() {
    const { lifted } = app.liveState();
    const sources = sourcesOf(app.marks(), {
      color: '#000',
      editable: true,
      lifted,
    });
    const drawnM = Object.values(sources)
      .flatMap(({ features }) => features)
      .filter(({ geometry }) => geometry.type === 'LineString')
      .map(({ geometry }) =>
        geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
      )
      .reduce((sum, path) => sum + pathLengthM(path), 0);
    const liftedM = (lifted?.legs ?? []).reduce(
      (sum, leg) => sum + app.draft().segments[leg].lengthM,
      0,
    );
    expect(drawnM + liftedM).toBeCloseTo(app.metres(), 3);
    return body !== (body = sources['route-body']);
  }

  const steps = [
    () => app.put(...crowd(500), [300, 300], ...crowd(1000).slice(500)),
    () => app.tap([50, 400]),
    () => app.press(xy(300, 300, 350, 350)),
    () => app.up([350, 350]),
    () => app.undo(),
    () => app.roads.reverse(),
  ];
  expect(steps.map((step) => (step(), send()))).toEqual([
    true,
    false,
    true,
    false,
    false,
    true,
  ]);
});
