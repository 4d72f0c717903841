import type { ErrorCode, ErrorReason } from '@route-distance/contract';
import { drawing } from './drawing';
import { failures } from './failures';
import { library } from './library';
import { premium } from './premium';

/** The server's refusals, by their code or their narrower reason. */
export const refusals = {
  'invalid-request':
    'The server could not read this. Update the app, then try again.',
  'wrong-code': 'That code is wrong. Use the latest one that we sent.',
  'out-of-tries': 'Too many wrong tries. Send a new code.',
  'code-ended': 'That code is used or expired. Send a new code.',
  unauthorized: failures.unauthorized.body,
  'premium-required': drawing.road.needsPremium.body,
  'local-only':
    'The server allows this only in local testing. For a phone, start it with LOCAL_NETWORK=1.',
  'not-found': 'The server does not offer this. It may need an update.',
  stale: 'The route was changed on another device.',
  'route-limit': library.limit,
  'share-limit': 'Your account has no room for more links.',
  'receipt-taken': premium.outcomes.taken.body,
  'receipt-pending': premium.outcomes.pending.body,
  deleted: 'The route was deleted on another device.',
  'too-large': 'This is too large for the server. Shorten it, then try again.',
  'road-too-long': drawing.road.tooLong.body,
  'receipt-refused': premium.outcomes.refused.body,
  'address-refused':
    'Mail cannot be delivered to that address. Check its spelling.',
  'rate-limited': 'Too many requests. Wait a minute, then try again.',
  'too-many-codes':
    'Too many codes were sent to this address. Try again in an hour.',
  internal: 'The server had a fault. Try again.',
  'not-set-up': 'The server is not set up for this yet. Try again later.',
  'no-roads': 'Road-follow is not set up on this server.',
  unavailable: 'The server cannot do this just now. Try again in a moment.',
} satisfies Record<ErrorCode | ErrorReason, string>;
