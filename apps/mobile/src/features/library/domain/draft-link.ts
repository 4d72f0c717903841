import type { SavedRoute } from './saved-route';

/**
 * What a draft keeps as its `savedRouteId`. It names the edition too, so that
 * Update cannot replace a drawing from another device that the user never saw.
 */
export function linkTo({ id, edition }: SavedRoute): string {
  return `${id}#${edition}`;
}

export function followLink(
  routes: readonly SavedRoute[],
  link: string | undefined,
): { route: SavedRoute; outdated: boolean } | undefined {
  const route = routes.find(({ id }) => link?.startsWith(`${id}#`));
  return route && { route, outdated: link !== linkTo(route) };
}
