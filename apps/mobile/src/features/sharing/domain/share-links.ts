import type { NamedRoute, Route } from '@route-distance/contract';

/** A route as it stood when its link was made. */
export interface Snapshot extends Omit<NamedRoute, 'route'> {
  route: Route;
}

/** The server's share links. Each call rejects with a `FailureError`. */
export interface ShareLinks {
  /** Resolves to the link's address. Needs sign-in. */
  create(snapshot: Snapshot): Promise<string>;
  /** Null if the server knows no such link. */
  open(token: string): Promise<Snapshot | null>;
}
