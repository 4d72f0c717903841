import { useMutation } from '@tanstack/react-query';
import { FailureError, failureOf } from '@/core/errors/failure';
import { retryAfterSignIn } from '@/core/errors/retry-after-sign-in';
import { isOffline } from '@/core/http/online';
import { notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { useRequireSignIn } from '@/features/account';
import type { Draft } from '@/features/drawing';
import type { Snapshot } from '../domain/share-links';
import { useShareLinks } from './sharing-context';

/** Makes a link, by way of Sign-in. It gives no address if that is cancelled. */
export function useCreateLink() {
  const links = useShareLinks();
  const requireSignIn = useRequireSignIn();

  async function create(
    snapshot: Snapshot & { route: Draft },
  ): Promise<string | undefined> {
    if (isOffline()) throw new FailureError({ kind: 'offline' });
    const signIn = () =>
      requireSignIn(strings.sharing.signInReason, snapshot.route.ownerId);
    if (!(await signIn())) return undefined;
    const url = await retryAfterSignIn(signIn, () => links.create(snapshot));
    return url === 'cancelled' ? undefined : url;
  }

  return useMutation({
    mutationFn: create,
    onError: (error) => notifyFailure(failureOf(error)),
    gcTime: 0,
  });
}
