import {
  contains,
  gap,
  type Rect,
  type ScreenPoint,
  type Size,
} from './viewport';

/** A sheet that is open over the map. */
export interface MapSheet {
  /** How much of the screen's foot it hides; 0 where it stands at the side. */
  readonly heightPt: number;
  /** What a tap on the map does, unless the sheet takes taps on the line. */
  readonly dismiss?: () => void;
  /** It holds typed text, which a change of tab would lose. */
  readonly pinned?: boolean;
}

/** Where the panels lie on the map. */
export interface MapLayout {
  readonly viewport: Size;
  /** The part between the top bar and the dock. Its middle is the focus. */
  readonly openArea: Rect;
  /** From the dock's top edge to the screen's foot. */
  readonly dockPt: number;
  /** The open area's bottom right corner that the zoom buttons take. */
  readonly buttons: Size;
  readonly sheet?: MapSheet;
}

/** The open area, down to an open sheet's edge. */
export function visibleArea({ viewport, openArea, sheet }: MapLayout): Rect {
  if (!sheet?.heightPt) return openArea;
  const height = viewport.height - sheet.heightPt - openArea.y;
  return { ...openArea, height: Math.max(0, height) };
}

export function isOnDock(layout: MapLayout, at: ScreenPoint): boolean {
  const { viewport, openArea, dockPt } = layout;
  return at.y > viewport.height - dockPt && !contains(openArea, at);
}

export function isUnderButtons(layout: MapLayout, at: ScreenPoint): boolean {
  const { openArea, buttons } = layout;
  const x = openArea.x + openArea.width - buttons.width;
  const y = openArea.y + openArea.height - buttons.height;
  return contains({ x, y, ...buttons }, at);
}

/** Where a way from the map to `to` ends, if it may not go onto the dock. */
export function stopAtDock(
  layout: MapLayout,
  from: ScreenPoint,
  to: ScreenPoint,
): ScreenPoint {
  if (!isOnDock(layout, to)) return to;
  let [inside, outside] = [from, to];
  while (gap(inside, outside) > 0.25) {
    const middle = {
      x: (inside.x + outside.x) / 2,
      y: (inside.y + outside.y) / 2,
    };
    if (isOnDock(layout, middle)) outside = middle;
    else inside = middle;
  }
  return { x: inside.x, y: inside.y };
}

/** On a wide screen the map also shows beside the open area. */
export function isInSight(layout: MapLayout, at: ScreenPoint): boolean {
  const { viewport, openArea } = layout;
  return (
    at.x >= 0 &&
    at.x <= viewport.width &&
    at.y >= openArea.y &&
    !isOnDock(layout, at)
  );
}
