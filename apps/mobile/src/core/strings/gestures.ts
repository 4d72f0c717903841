export const gestures = {
  title: 'Gestures',
  detail: 'How to draw and correct a route',
  groups: {
    placing: 'Drawing',
    points: 'Changing a point',
    strokes: 'Correcting a route',
  },
  rows: {
    tap: ['Tap', 'Each tap adds a point. Drag to move the map.'],
    pointer: [
      'Pointer',
      'Drag the map, or tap a spot, to aim. Then press Add.',
    ],
    trace: [
      'Trace',
      'Draw with one finger. Lift near the edge and the map follows.',
    ],
    twoFingers: ['Move and zoom', 'Two fingers work in every tool.'],
    loop: ['Close a loop', 'End on the green start.'],
    move: ['Move', 'Drag a point. In Pointer and Trace, hold it first.'],
    insert: ['Insert', 'In Tap, drag the small dot in the middle of a leg.'],
    remove: ['Delete', 'Hold a point until its ring is red, then let go.'],
    redraw: ['Redraw a part', 'In Trace, start and end on the line.'],
    extend: ['Extend', 'In Trace, draw on from the end or from the start.'],
    replace: ['Go another way', 'In Trace, start on the line and end off it.'],
    trim: ['Trim', 'In the route menu, cut the route to an exact length.'],
  },
};
