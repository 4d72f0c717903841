import { shallow } from 'zustand/vanilla/shallow';
import type { Records } from '@/core/storage/records';
import type { Draft, TabIndex } from '../domain/draft';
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
  let storedDraft: Draft | undefined = read.draft;
  let storedFlag = wasJustReplaced(read);
  let storedList = read.earlier;
  let latest = read;
  let moving = false;

  async function writeDraft(tab: Tab) {
    const justReplaced = wasJustReplaced(tab);
    if (tab.draft === storedDraft && justReplaced === storedFlag) return true;
    [storedDraft, storedFlag] = [tab.draft, justReplaced];
    const record = { ...encodeDraft(tab.draft), justReplaced };
    const done = await records.write(...keys.draft, record);
    if (!done) storedDraft = undefined;
    return done;
  }

  async function writeList(list: Tab['earlier']) {
    if (shallow(list, storedList)) return true;
    const done = await records.write(...keys.earlier, list.map(encodeDraft));
    if (done) storedList = list;
    return done;
  }

  /** A draft that changes records leaves the old one only once in the new. */
  async function move(tab: Tab) {
    const joined = tab.earlier.filter((each) => !storedList.includes(each));
    if (!(await writeList([...joined, ...storedList]))) return;
    if (await writeDraft(tab)) await writeList(tab.earlier);
  }

  return async function write(tab: Tab): Promise<unknown> {
    latest = tab;
    if (moving) return;
    if (shallow(tab.earlier, storedList)) return writeDraft(tab);
    moving = true;
    await move(tab);
    moving = false;
    if (latest !== tab) return write(latest);
  };
}
