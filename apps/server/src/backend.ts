import type {
  GroundHeights,
  Point,
  RoadLine,
  RoadRequest,
} from '@route-distance/contract';
import type { SendCode } from './accounts/sign-in-codes';
import type { Outbox } from './contact/outbox';
import type { Database } from './database/tables';
import type { Stores } from './premium/store';
import type { Settings } from './settings/settings';
import type { ServedMap } from './tiles';

/** Gives no points when there is no route. */
export type FindRoad = (request: RoadRequest) => Promise<RoadLine>;

/** Gives metres above sea level, or null where there is no data. */
export type ReadHeights = (points: Point[]) => Promise<GroundHeights>;

export type Log = (line: string) => void;

/** What the HTTP calls are served from. The stand-in swaps some parts. */
export interface Backend {
  readonly settings: Settings;
  readonly db: Database;
  /** The folder of the database, if it is on this machine. */
  readonly databaseDir?: string;
  /** Takes deleted rows out of that folder's files. Never rejects. */
  readonly eraseDeleted?: () => Promise<void>;
  readonly map: ServedMap;
  readonly sendCode: SendCode;
  readonly outbox?: Outbox;
  readonly stores: Stores;
  readonly findRoad: FindRoad;
  readonly readHeights: ReadHeights;
  readonly log: Log;
}
