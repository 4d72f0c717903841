import type { Point } from '@route-distance/contract';
import type { Result } from 'neverthrow';

export interface Locator {
  /** Where the device is. Without `ask`, no permission is asked for. */
  locate(options: {
    ask: boolean;
  }): Promise<Result<Point, 'denied' | 'unavailable'>>;
}
