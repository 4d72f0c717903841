import { createStore } from 'zustand/vanilla';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import {
  DEFAULT_PROFILE,
  profileSchema,
  type ProfileStore,
} from '../domain/profile';

const KEY = 'profile';
const format = {
  version: 1,
  schema: profileSchema,
  what: strings.effort.storedProfile,
};

/** Opens the device's profile, and stores each change to it. */
export async function openProfile(records: Records): Promise<ProfileStore> {
  const stored = await records.read(KEY, format);
  const store = createStore(() => stored ?? DEFAULT_PROFILE);
  store.subscribe((profile) => void records.write(KEY, format, profile));
  return store;
}
