import { expect, test } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { openHints } from './hint-storage';
import sample from './stored-samples/hints-v1.json';

test('hints stored in format 1 open, and a new lesson joins them', async () => {
  const { records } = memoryRecords(
    new Map([['hints', JSON.stringify(sample)]]),
  );
  (await openHints(records)).noteUse('trace', 2);
  expect((await openHints(records)).state.getState()).toEqual({
    learnt: ['tap', 'editing', 'trace'],
  });
});
