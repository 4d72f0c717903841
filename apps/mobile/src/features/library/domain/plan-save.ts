import { encodeRoute, LIMITS, type Route } from '@route-distance/contract';
import { err, ok, type Result } from 'neverthrow';
import { followLink } from './draft-link';
import { freeName } from './free-name';
import {
  isSameDrawing,
  queueEdit,
  startSync,
  type SavedRoute,
} from './saved-route';

export interface SaveRequest {
  name: string;
  /** A draft of a cloud route names its account. */
  route: Route & { ownerId?: string };
  speedKmh: number;
  /** The draft's link, to update that route instead of adding one. */
  updating?: string;
}

export interface Saved {
  route: SavedRoute;
  /** The route to update had changed elsewhere, so this one stands by it. */
  keptBoth: boolean;
}

export function isFull(routes: readonly SavedRoute[]): boolean {
  return routes.length >= LIMITS.savedRoutes;
}

/** Decides where a save goes, among the routes that the user can see. */
export function planSave(
  { name, route, speedKmh, updating }: SaveRequest,
  routes: readonly SavedRoute[],
  { ownerId, newId }: { ownerId: string | undefined; newId(): string },
): Result<Saved, 'full' | 'signed-out'> {
  const linked = followLink(routes, updating);
  const keptBoth = linked?.outdated ?? false;
  const replaced = keptBoth ? undefined : linked?.route;
  if (!replaced && isFull(routes)) return err('full');

  let sync = replaced?.sync;
  if (!sync && (route.memos.length > 0 || linked?.route.sync)) {
    if (!ownerId) return err('signed-out');
    sync = startSync(ownerId, newId());
  }
  const encoded = encodeRoute(route);
  const unchanged = replaced && isSameDrawing(replaced.route, encoded);
  return ok({
    keptBoth,
    route: {
      id: replaced?.id ?? sync?.cloudId ?? newId(),
      edition: unchanged ? replaced.edition : newId(),
      name: keptBoth ? freeName(name, routes) : name,
      route: encoded,
      speedKmh,
      distanceM: route.distanceM,
      updatedAt: new Date().toISOString(),
      sync: sync && queueEdit(sync, newId()),
    },
  });
}
