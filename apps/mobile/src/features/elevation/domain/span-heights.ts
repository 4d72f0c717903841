import type { Heights } from './heights';
import type { Samples } from './samples';

/** Few bridges or tunnels are steeper. */
const STEEPEST_SPAN = 0.08;

/**
 * Runs each bridge and tunnel straight between the ground at its ends. Where
 * the route starts or stops on one, the ground there may be a valley floor or
 * a hilltop: if it is too steep to be the road, the span is level instead.
 */
export function straightenSpans(
  groundM: Heights,
  { offGround, stepM }: Samples,
): Heights {
  const heightsM = [...groundM];
  const last = groundM.length - 1;
  for (let from = 0, to = 1; to <= last; to++) {
    if (offGround[to] && to < last) continue;
    let [fromM = null, toM = null] = [groundM[from], groundM[to]];
    const limitM = STEEPEST_SPAN * (to - from) * stepM;
    if (fromM === null || toM === null || Math.abs(toM - fromM) > limitM) {
      if (offGround[from]) fromM = offGround[to] ? null : toM;
      if (offGround[to]) toM = fromM;
    }
    for (let i = from; i <= to; i++) {
      if (!offGround[i]) continue;
      heightsM[i] =
        fromM === null || toM === null
          ? null
          : fromM + ((toM - fromM) * (i - from)) / (to - from);
    }
    from = to;
  }
  return heightsM;
}
