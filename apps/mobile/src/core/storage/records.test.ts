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

test.each(['{"v":1,"da', '{"v":1,"data":"seven"}', '{"v":2,"data":7}'])(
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
