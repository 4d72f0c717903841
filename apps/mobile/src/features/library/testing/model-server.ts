import { decodeRoute, LIMITS, routePutSchema } from '@route-distance/contract';
import { FailureError } from '@/core/errors/failure';

const refusal = (code) =>
  new FailureError({ kind: 'refused', code, message: `Refused: ${code}.` });

/**
 * The server's rules for routes, without time or sockets, so that a test can
 * order every request. `startRealServer` is its twin.
 */
export function modelServer() {
  const accounts = new Map();
  const accountOf = (userId) => {
    if (!accounts.has(userId)) {
      accounts.set(userId, { routes: new Map(), deleted: new Set() });
    }
    return accounts.get(userId);
  };
  const routesOf = (userId) => [...accountOf(userId).routes.values()];

  function handle(userId, { method, path, body }) {
    if (method === 'GET') return { routes: routesOf(userId) };
    const { routes, deleted } = accountOf(userId);
    const [, id, base] = path.match(/^\/routes\/([\w-]+)(?:\?.*=(\d+))?$/);
    const held = routes.get(id);
    if (method === 'DELETE') {
      if (held && held.revision !== Number(base)) throw refusal('stale');
      routes.delete(id);
      deleted.add(id);
      return;
    }
    const { baseRevision, ...edit } = routePutSchema.parse(body);
    if (deleted.has(id)) throw refusal('deleted');
    if (held?.editId === edit.editId) return held;
    if (baseRevision !== (held?.revision ?? 0)) throw refusal('stale');
    if (!held && routes.size >= LIMITS.savedRoutes)
      throw refusal('route-limit');
    const { distanceM } = decodeRoute(edit.route);
    routes.set(id, { ...edit, id, distanceM, revision: baseRevision + 1 });
    return routes.get(id);
  }

  return { handle, routesOf };
}
