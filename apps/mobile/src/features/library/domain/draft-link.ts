import type { SavedRoute } from './saved-route';

/**
 * What a draft keeps as its `savedRouteId`. It names the edition too, so that
 * Update cannot replace a drawing that was saved since, from any tab or device.
 */
export function linkTo({ id, edition }: SavedRoute): string {
  return `${id}#${edition}`;
}

export function linkedId(link: string): string {
  return link.split('#')[0]!;
}

export function followLink(
  routes: readonly SavedRoute[],
  link: string | undefined,
): { route: SavedRoute; outdated: boolean } | undefined {
  const route = routes.find(({ id }) => link && id === linkedId(link));
  return route && { route, outdated: link !== linkTo(route) };
}
