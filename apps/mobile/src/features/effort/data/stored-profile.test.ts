import { expect, test, vi } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { DEFAULT_PROFILE } from '../domain/profile';
import { openProfile } from './stored-profile';
import sample from './stored-samples/profile-v1.json';

const holding = (text) => memoryRecords(new Map([['profile', text]]));

test('opens the stored sample', async () => {
  const store = await openProfile(holding(JSON.stringify(sample)).records);
  expect(store.getState()).toEqual(sample.data);
});

test('a change survives a restart', async () => {
  const { records } = memoryRecords();
  (await openProfile(records)).setState({ age: 44 });
  const reopened = await openProfile(records);
  expect(reopened.getState()).toEqual({ ...DEFAULT_PROFILE, age: 44 });
});

test.each([
  '{"v":1,"data":{"sex"',
  JSON.stringify({ v: 1, data: { ...sample.data, speeds: { walk: 0 } } }),
])('a damaged profile is set aside, and the defaults open', async (text) => {
  const { records, items, failures } = holding(text);
  expect((await openProfile(records)).getState()).toEqual(DEFAULT_PROFILE);
  expect(failures).toEqual([{ kind: 'unreadable', what: 'Your profile' }]);
  expect([...items.values()]).toEqual([text]);
});

test('a failed write is reported, and the next one stores both', async () => {
  const { records, disk, failures } = memoryRecords();
  const store = await openProfile(records);
  disk.full = true;
  store.setState({ age: 44 });
  await vi.waitFor(() => expect(failures).toEqual([{ kind: 'write-failed' }]));
  disk.full = false;
  store.setState({ sex: 'male' });
  const reopened = await openProfile(records);
  expect(reopened.getState()).toMatchObject({ age: 44, sex: 'male' });
});

test("two windows keep each other's changes", async () => {
  const { records, items } = memoryRecords();
  const first = await openProfile(records);
  const second = await openProfile(memoryRecords(items).records);
  first.setState({ age: 44 });
  await expect.poll(() => second.getState().age).toBe(44);
  second.setState({ sex: 'male' });
  await expect.poll(first.getState).toMatchObject({ age: 44, sex: 'male' });
});
