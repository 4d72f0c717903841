import type { CloudRoute, RoutePut } from '@route-distance/contract';
import type { Entry, Sync } from './saved-route';

/** Entries on the device. Changes resolve to whether they were stored. */
export interface EntryStorage {
  readAll(): Promise<Entry[]>;
  read(id: string): Promise<Entry | undefined>;
  write(entry: Entry): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Tells of each entry that another window changes. */
  watch(onChange: (id: string) => void): void;
}

/**
 * An account's routes on the server. Each call rejects with a `FailureError`;
 * as `unauthorized`, and unsent, if that owner is not the one signed in.
 */
export interface CloudRoutes {
  list(ownerId: string): Promise<CloudRoute[]>;
  put(sync: Sync, edit: Omit<RoutePut, 'baseRevision'>): Promise<CloudRoute>;
  remove(sync: Sync): Promise<void>;
}

export interface LibraryPorts {
  storage: EntryStorage;
  cloud: CloudRoutes;
  /** The account that is signed in now. */
  ownerId(): string | undefined;
  /** A random UUID. */
  newId(): string;
}
