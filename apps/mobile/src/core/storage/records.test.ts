import { expect, test } from 'vitest';
import { z } from 'zod';
import { memoryRecords } from './testing/memory-store';

const format = { version: 1, schema: z.number(), what: 'A number' };

test('a value is stored with its version and read back', async () => {
  const { records, items } = memoryRecords();
  expect(await records.write('n', format, 7)).toBe(true);
  expect(items.get('n')).toBe('{"v":1,"data":7}');
  expect(await records.read('n', format)).toBe(7);
});

test.each(['{"v":1,"da', '{"v":1,"data":"seven"}', '{"v":0,"data":7}'])(
  'unreadable %s is set aside and reported once',
  async (text) => {
    const { records, items, failures } = memoryRecords(new Map([['n', text]]));
    expect(await records.read('n', format)).toBeUndefined();
    await records.read('n', format);
    await records.write('n', format, 8);
    expect([...items.values()]).toContain(text);
    expect(failures).toEqual([{ kind: 'unreadable', what: 'A number' }]);
  },
);

test('what cannot be set aside yet is never overwritten', async () => {
  const { records, items, disk } = memoryRecords(new Map([['n', 'damaged']]));
  disk.full = true;
  await records.read('n', format);
  expect(await records.remove('n')).toBe(false);
  disk.full = false;
  expect(await records.write('n', format, 8)).toBe(true);
  expect([...items.values()]).toEqual(['damaged', '{"v":1,"data":8}']);
});

test('a failed write is reported', async () => {
  const { records, failures, disk } = memoryRecords();
  disk.full = true;
  expect(await records.write('n', format, 7)).toBe(false);
  expect(failures).toEqual([{ kind: 'write-failed' }]);
});

test('an older record goes through each upgrade in turn', async () => {
  const { records, items, failures } = memoryRecords();
  const upgrades = { 1: (n) => n * 100, 2: (n) => n + 1 };
  const third = { ...format, version: 3, upgrades };
  await records.write('first', format, 7);
  await records.write('second', { ...format, version: 2 }, 700);
  expect(await records.read('first', third)).toBe(701);
  expect(await records.read('second', third)).toBe(701);
  expect([...items.keys()]).toEqual(['first', 'second']);
  expect(failures).toEqual([]);
});

test('a record from a newer release stays where it is', async () => {
  const stored = [['n', '{"v":2,"data":{"n":7}}']];
  const { records, items, failures } = memoryRecords(new Map(stored));
  expect(await records.read('n', format)).toBeUndefined();
  expect(await records.write('n', format, 8)).toBe(false);
  expect(await records.remove('n')).toBe(false);
  expect([...items]).toEqual(stored);
  expect(failures.at(-1)).toEqual({ kind: 'too-new', what: 'A number' });
});

test('a read that merely failed leaves the record for the next', async () => {
  const { records, disk, failures } = memoryRecords();
  await records.write('n', format, 7);
  disk.busy = true;
  const reads = ['n', 'unused'].map((key) => records.read(key, format));
  disk.busy = false;
  expect(await Promise.all(reads)).toEqual([undefined, undefined]);
  expect(failures[0]).toEqual({ kind: 'read-failed', what: 'A number' });
  expect(await records.write('unused', format, 1)).toBe(true);
  expect(await records.write('n', format, 8)).toBe(false);
  expect(await records.read('n', format)).toBe(7);
  expect(await records.write('n', format, 8)).toBe(true);
});

test('records that could not be listed are reported, and kept', async () => {
  const { records, disk, failures } = memoryRecords();
  await records.write('n/old', format, 7);
  disk.busy = true;
  expect(await records.keys('n/')).toEqual([]);
  expect(failures).toMatchObject([{ kind: 'read-failed' }]);
  disk.busy = false;
  expect(await records.write('n/new', format, 1)).toBe(true);
  expect(await records.write('n/new', format, 2)).toBe(true);
  expect(await records.write('n/old', format, 8)).toBe(false);
  expect(await records.read('n/old', format)).toBe(7);
});
