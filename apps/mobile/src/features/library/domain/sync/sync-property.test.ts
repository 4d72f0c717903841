import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftsOn } from '../../testing/draft-steps';
import { modelServer } from '../../testing/model-server';
import { startRealServer } from '../../testing/real-server';
import { createWorld, USERS } from '../../testing/sync-world';
import { pass } from '../../testing/test-clock';

const RUNS = Number(process.env.RUNS ?? 150);

const SAVING = [
  ...['save', 'update', 'update', 'update', 'open', 'open', 'rename'],
  ...['remove', 'retry', 'network', 'network', 'switch', 'disk'],
  ...['restart', 'release', 'sync', 'sync', 'wait'],
];
const DRAWING = [
  ...['draw', 'drawAndSave', 'drawAndSave', 'drawAndSave', 'drawAndSave'],
  ...['openInTab', 'openInTab', 'select', 'copy', 'clear', 'restore'],
  ...['undo', 'undo', 'redo', 'reopen', 'lend', 'switch'],
];

const scriptOf = (steps) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(...steps),
      fc.noBias(fc.nat(1)),
      fc.noBias(fc.nat(99)),
    ),
    { maxLength: 70, size: 'max' },
  );

const loseNothing = ({ shown, owed }) =>
  expect(shown.map(([mark]) => mark)).toEqual(
    expect.arrayContaining(owed.map(([mark]) => mark)),
  );

const play = ({
  newServer = modelServer,
  newDisks = () => [new Map(), new Map()],
  steps = [...SAVING, ...DRAWING],
  afterStep = undefined,
  atEnd = loseNothing,
  numRuns = RUNS,
}) =>
  fc.assert(
    fc.asyncProperty(scriptOf(steps), async (moves) => {
      const { devices, ...world } = await createWorld(newServer(), newDisks());
      for (const [step, on, n] of moves) {
        const device = devices[on % devices.length];
        await world.steps[step](device, n);
        await pass();
        await world.expectNoLeak();
        await afterStep?.(device, devices[1 - on]);
      }
      for (const user of USERS) {
        for (const end of await world.settleAs(user)) {
          expect(end.unsynced).toEqual([]);
          atEnd(end);
        }
      }
    }),
    { numRuns },
  );

test('one device ends with exactly what its users left, whatever failed', () =>
  play({
    newDisks: () => [new Map()],
    steps: SAVING,
    atEnd: ({ shown, owed }) => expect(shown.sort()).toEqual(owed.sort()),
  }));

test('two devices lose no route and show none to the wrong account', () =>
  play({ steps: SAVING }));

test('nor do their drafts, through restarts and changes of account', () =>
  play({}));

test('the same holds against the real server', async () =>
  play({ newServer: await startRealServer(), numRuns: Math.ceil(RUNS / 10) }));

test('two windows show the same drafts and routes after every step', () =>
  play({
    newDisks: () => Array(2).fill(new Map()),
    // What a full disk refused is in one window only, which says so.
    steps: [...SAVING, ...DRAWING].filter((step) => step !== 'disk'),
    async afterStep(window, other) {
      await other.signInAs(window.userId);
      expect(draftsOn(other)).toEqual(draftsOn(window));
      expect(other.list()).toEqual(window.list());
    },
  }));
