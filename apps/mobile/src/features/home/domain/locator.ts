import type { Point } from '@route-distance/contract';
import type { Result } from 'neverthrow';

export interface Locator {
  /** Whether the location may be used. Without `ask`, the user is not asked. */
  isAllowed(options: { ask: boolean }): Promise<boolean>;
  /** Where the device is now, never a remembered place. It may never answer. */
  findPosition(options: {
    ask: boolean;
  }): Promise<Result<Point, 'denied' | 'unavailable'>>;
}
