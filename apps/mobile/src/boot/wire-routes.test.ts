import { expect, test } from 'vitest';
import routesV1 from '@/features/library/data/stored-samples/routes-v1.json';
import { modelServer } from '@/features/library/testing/model-server';
import { markedRoute, markOf } from '@/features/library/testing/sample-routes';
import { pass } from '@/features/library/testing/test-clock';
import { testDevice } from '@/features/library/testing/test-device';

/** A tab's draft, then its earlier drafts, by mark. An empty one is 0. */
function shown({ drafts }, tab = 0) {
  const { draft, earlier } = drafts.state.getState().tabs[tab];
  return [draft, ...earlier].map(markOf);
}

function draw({ drafts }, mark, options?) {
  drafts.apply(() => markedRoute(mark, options));
  return pass();
}

/** Ann drew 1, made it 2, and saved that to her account. */
async function withCloudDraft() {
  const device = await testDevice(modelServer(), 'ann');
  await draw(device, 1);
  await draw(device, 2, { memo: true });
  device.drafts.link(0, await device.save(2), 'ann');
  await pass();
  return device;
}

test('a cloud draft and its undo steps go and return with their owner', async () => {
  const device = await withCloudDraft();
  for (const next of [undefined, 'bob']) {
    await device.signInAs(next);
    device.drafts.undo();
    device.drafts.restore(0);
    expect(shown(device)).toEqual([0]);
  }
  await device.signInAs('ann');
  expect(shown(device)).toEqual([2]);
  device.drafts.undo();
  expect(shown(device)).toEqual([1]);
});

test.each([
  ['Undo', (drafts) => drafts.clear(), 'undo', 2],
  ['Redo', (drafts) => [1, 2].forEach(drafts.undo), 'redo', 1],
])(
  '%s brings an emptied cloud draft back for its owner only',
  async (_, empty, back, mark) => {
    const device = await withCloudDraft();
    empty(device.drafts);
    await device.signInAs('bob');
    device.drafts[back]();
    expect(shown(device)).toEqual([0]);
    await device.signInAs('ann');
    device.drafts[back]();
    expect(shown(device)).toEqual([mark]);
  },
);

test('a hidden draft outlasts any drawing by others, and displaces none', async () => {
  const device = await withCloudDraft();
  await device.signInAs(undefined);
  for (const mark of [3, 4, 5, 6, 7, 8]) {
    device.drafts.clear();
    await draw(device, mark);
  }
  await device.restart();
  expect(shown(device)).toEqual([8, 7, 6, 5]);
  await device.signInAs('ann');
  expect(shown(device)).toEqual([8, 2, 7, 6]);
});

test('a copy made before the save is hidden with its memos', async () => {
  const device = await testDevice(modelServer(), 'ann');
  await draw(device, 1, { memo: true });
  device.drafts.copyTo(1);
  device.drafts.link(0, await device.save(1), 'ann');
  await device.signInAs(undefined);
  expect(shown(device, 1)).toEqual([0]);
});

test("a deleted account's drafts are erased, and the device's stay", async () => {
  const device = await withCloudDraft();
  device.drafts.apply(() => markedRoute(9), 1);
  device.drafts.copyTo(1);
  device.drafts.clear();
  await device.signInAs(undefined);
  await device.onAccountDeleted('ann');
  await pass();
  expect([...device.items.values()].join()).not.toMatch(/"ann"|Water/);
  await device.signInAs('ann');
  device.drafts.undo();
  expect([shown(device, 0), shown(device, 1)]).toEqual([[0], [0, 9]]);
});

test('drafts in format 1 take their owner from their saved route', async () => {
  const [local, cloud] = Object.values(routesV1).map((text) => {
    const { id, route } = JSON.parse(text).data;
    return { route, savedRouteId: `${id}#` };
  });
  const items = new Map([
    ...Object.entries(routesV1),
    ['draft/0', JSON.stringify({ v: 1, data: cloud })],
    ['replaced-drafts/0', JSON.stringify({ v: 1, data: [cloud, local] })],
  ]);
  const device = await testDevice(modelServer(), undefined, items);
  expect(shown(device)).toEqual([0, 1]);
  // This server lacks the route, so the copy that named the owner goes.
  await device.signInAs('ann');
  expect(shown(device)).toEqual([2, 2, 1]);
  await device.signInAs(undefined);
  await device.restart();
  expect(shown(device)).toEqual([0, 1]);
  expect(device.failures).toEqual([]);
});

test.each([0, 1, 2, 3])(
  'ending the app %i writes into a restore loses neither draft',
  async (writes) => {
    const device = await testDevice(modelServer());
    await draw(device, 1);
    device.drafts.clear();
    await draw(device, 2);
    device.disk.writesLeft = writes;
    device.drafts.restore(0);
    await pass();
    await device.restart();
    expect(new Set(shown(device))).toEqual(new Set([1, 2]));
  },
);

test("each window goes on from the other's edits, in its own tab", async () => {
  const first = await testDevice(modelServer());
  const second = await testDevice(modelServer(), undefined, first.items);
  await draw(first, 1);
  second.drafts.clear();
  await draw(second, 2);
  second.drafts.select(1);
  await draw(second, 3);
  first.drafts.undo();
  expect([shown(first, 0), shown(first, 1)]).toEqual([[2, 1], [3]]);
  expect(first.drafts.activeTab()).toBe(0);
});
