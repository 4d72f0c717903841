import { useMutation } from '@tanstack/react-query';
import { FailureError, failureOf } from '@/core/errors/failure';
import { notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { useCore } from '@/core/wiring/core-services';
import { useRequireSignIn } from '@/features/account';
import type { Draft } from '@/features/drawing';
import type { Snapshot } from '../domain/share-links';
import { useShareLinks } from './sharing-context';

/** Makes a link, by way of Sign-in. It gives no address if that is cancelled. */
export function useCreateLink() {
  const links = useShareLinks();
  const requireSignIn = useRequireSignIn();
  const { connection } = useCore();

  async function create(
    snapshot: Snapshot & { route: Draft },
  ): Promise<string | undefined> {
    if (connection.getState().offline) {
      throw new FailureError({ kind: 'offline' });
    }
    const { ownerId } = snapshot.route;
    if (!(await requireSignIn(strings.sharing.signInReason, ownerId))) return;
    return links.create(snapshot).catch((error) => {
      if (failureOf(error).kind === 'unauthorized') return create(snapshot);
      throw error;
    });
  }

  return useMutation({
    mutationFn: create,
    onError: (error) => notifyFailure(failureOf(error)),
    gcTime: 0,
  });
}
