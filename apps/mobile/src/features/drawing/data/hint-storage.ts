import { z } from 'zod';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import { createHints, LESSONS, type Hints } from '../domain/hints';

const KEY = 'hints';
const format = {
  version: 1,
  schema: z.array(z.enum(LESSONS)).readonly(),
  what: strings.drawing.hintRecord,
};

/** Opens the hints, and keeps which of them the user no longer needs. */
export async function openHints(records: Records): Promise<Hints> {
  const hints = createHints((await records.read(KEY, format)) ?? []);
  hints.state.subscribe(({ learnt }, before) => {
    if (learnt !== before.learnt) void records.write(KEY, format, learnt);
  });
  return hints;
}
