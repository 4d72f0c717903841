import {
  cloudRouteSchema,
  encodedRouteSchema,
  namedRouteSchema,
  type EncodedRoute,
} from '@route-distance/contract';
import { z } from 'zod';

/** After this many failed tries, a save waits for the retry button. */
export const MAX_TRIES = 3;

/** How a copy on this device stands to its account's route on the server. */
const syncSchema = z.object({
  ownerId: z.string(),
  cloudId: cloudRouteSchema.shape.id,
  /** The server's revision that this copy builds on; 0 before the first. */
  revision: z.int(),
  /** Ids of the edits that the server has not confirmed, oldest first. */
  edits: z.array(cloudRouteSchema.shape.editId),
  failures: z.int(),
  /** Another device deleted the route before the last edit reached it. */
  orphaned: z.boolean().optional(),
});
export type Sync = z.infer<typeof syncSchema>;

/** Its geometry stays encoded until the route is opened. */
const savedRouteSchema = namedRouteSchema.extend({
  id: z.string(),
  distanceM: z.number(),
  updatedAt: cloudRouteSchema.shape.updatedAt,
  /** Changes whenever another drawing replaces this one. */
  edition: z.string(),
  /** Absent for a route that lives on this device alone. */
  sync: syncSchema.optional(),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

/** What is left of a cloud route until the server has deleted it too. */
const deletionSchema = z.object({
  id: z.string(),
  deleted: z.literal(true),
  sync: syncSchema,
});

export const entrySchema = z.union([savedRouteSchema, deletionSchema]);
export type Entry = z.infer<typeof entrySchema>;
export type CloudEntry = Entry & { sync: Sync };
export type Entries = ReadonlyMap<string, Entry>;

export function isRoute(entry: Entry): entry is SavedRoute {
  return !('deleted' in entry);
}

export function isOwnedBy(entry: Entry, ownerId: string): entry is CloudEntry {
  return entry.sync?.ownerId === ownerId;
}

/** The device's own routes and those of the account, if one is signed in. */
export function visibleRoutes(
  entries: Entries,
  ownerId: string | undefined,
): SavedRoute[] {
  return [...entries.values()]
    .filter(isRoute)
    .filter(({ sync }) => !sync || sync.ownerId === ownerId);
}

export const newestFirst = (a: SavedRoute, b: SavedRoute) =>
  Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

export function isSameDrawing(a: EncodedRoute, b: EncodedRoute): boolean {
  // Parsing puts the fields in one order.
  const text = (route: EncodedRoute) =>
    JSON.stringify(encodedRouteSchema.parse(route));
  return a.line === b.line && text(a) === text(b);
}

/** How many of an account's routes have a change that the server lacks. */
export function countUnsent(entries: Entries, ownerId: string): number {
  return [...entries.values()].filter(
    (entry) =>
      isOwnedBy(entry, ownerId) &&
      (!isRoute(entry) || entry.sync.edits.length > 0),
  ).length;
}

export function syncStateOf({ edits, failures }: Sync) {
  if (edits.length === 0) return 'synced';
  return failures < MAX_TRIES ? 'pending' : 'failed';
}

/** The standing of a route that the server has not yet seen. */
export function startSync(ownerId: string, cloudId: string): Sync {
  return { ownerId, cloudId, revision: 0, edits: [], failures: 0 };
}

/** Gives a change its three tries afresh. */
export function renewTries({ orphaned, ...sync }: Sync): Sync {
  return { ...sync, failures: 0 };
}

export function queueEdit(sync: Sync, editId: string): Sync {
  return { ...renewTries(sync), edits: [...sync.edits, editId] };
}
