import { createStore } from 'zustand/vanilla';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import {
  DEFAULT_PROFILE,
  profileSchema,
  type Profile,
  type ProfileStore,
} from '../domain/profile';

const KEY = 'profile';
const format = {
  version: 1,
  schema: profileSchema,
  what: strings.effort.storedProfile,
};

/** Opens the profile, stores each change to it, and follows other windows. */
export async function openProfile(records: Records): Promise<ProfileStore> {
  const store = createStore(() => DEFAULT_PROFILE);
  let read: Profile | undefined;

  async function load() {
    read = await records.read(KEY, format);
    if (read) store.setState(read, true);
  }

  store.subscribe((profile) => {
    if (profile !== read) void records.write(KEY, format, profile);
  });
  records.watch(KEY, load);
  await load();
  return store;
}
