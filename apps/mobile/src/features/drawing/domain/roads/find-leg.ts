import {
  distanceM,
  isSamePoint,
  LIMITS,
  pathLengthM,
  type TravelMode,
} from '@route-distance/contract';
import { err, ok, type Result } from 'neverthrow';
import {
  describeFailure,
  failureOf,
  isRefusal,
  type Failure,
} from '@/core/errors/failure';
import { strings } from '@/core/strings';
import { joinRoad, type FoundLeg, type LegEnd } from './join-road';
import type { RoadParts } from './road-parts';

/** Why there is no leg, in the words of a notice. */
export interface NoLeg {
  readonly title: string;
  readonly body: string;
}

const words = strings.drawing.road;

/** Sends nothing without premium, or for a gap over the limit. */
export async function findLeg(
  { findRoad, isPremium, staleLegs }: RoadParts,
  { from, to, mode }: { from: LegEnd; to: LegEnd; mode: TravelMode },
): Promise<Result<FoundLeg, NoLeg>> {
  if (!isPremium()) return err(words.needsPremium);
  if (distanceM(from.point, to.point) > LIMITS.roadLegM)
    return err(words.tooLong);
  try {
    const line = await findRoad({ from: from.point, to: to.point, mode });
    if (line.geometry.length === 0) return err(words.none);
    const leg = joinRoad(line, from, to);
    staleLegs.noteFound(leg.road, mode);
    if (isSamePoint(leg.from, leg.to)) return err(words.none);
    return pathLengthM([leg.from, ...leg.road.via, leg.to]) > LIMITS.roadLegM
      ? err(words.tooLong)
      : ok(leg);
  } catch (error) {
    return err(explain(failureOf(error)));
  }
}

function explain(failure: Failure): NoLeg {
  if (isRefusal(failure, 'premium-required')) return words.needsPremium;
  if (isRefusal(failure, 'road-too-long')) return words.tooLong;
  return describeFailure(failure);
}
