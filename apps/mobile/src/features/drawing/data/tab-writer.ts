import type { Records } from '@/core/storage/records';
import type { TabIndex } from '../domain/draft';
import { isSameOutline } from '../domain/earlier-drafts';
import type { Tab } from '../domain/history';
import { encodeDraft, recordsOf } from './draft-records';

function wasJustReplaced({ past, earlier: [newest] }: Tab): boolean {
  const last = past.at(-1);
  return Boolean(last && newest && isSameOutline(last.outline, newest));
}

/** Gives a function that writes whatever of a tab is not on the device yet. */
export function createTabWriter(records: Records, index: TabIndex, read: Tab) {
  const keys = recordsOf(index);
  const { draft, earlier } = read;
  const stored = { draft, earlier, justReplaced: wasJustReplaced(read) };
  let waiting: Tab | undefined;
  let writing = false;

  async function writeDraft(tab: Tab) {
    const { draft } = tab;
    const justReplaced = wasJustReplaced(tab);
    if (draft === stored.draft && justReplaced === stored.justReplaced)
      return true;
    const record = { ...encodeDraft(draft), justReplaced };
    const done = await records.write(...keys.draft, record);
    if (done) Object.assign(stored, { draft, justReplaced });
    return done;
  }

  async function writeEarlier(list: Tab['earlier']) {
    const { earlier } = stored;
    if (
      list.length === earlier.length &&
      list.every((d, i) => d === earlier[i])
    )
      return true;
    const done = await records.write(...keys.earlier, list.map(encodeDraft));
    if (done) stored.earlier = list;
    return done;
  }

  /** A draft that changes records leaves the old one only once in the new. */
  async function write(tab: Tab) {
    const joined = tab.earlier.filter((each) => !stored.earlier.includes(each));
    if (joined[0] && !(await writeEarlier([...joined, ...stored.earlier])))
      return;
    if (await writeDraft(tab)) await writeEarlier(tab.earlier);
  }

  return async (latest: Tab) => {
    waiting = latest;
    if (writing) return;
    writing = true;
    while (waiting) {
      const tab = waiting;
      waiting = undefined;
      await write(tab);
    }
    writing = false;
  };
}
