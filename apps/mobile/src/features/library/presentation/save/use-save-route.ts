import { useMutation } from '@tanstack/react-query';
import { describeFailure } from '@/core/errors/failure';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { useRequireSignIn } from '@/features/account';
import type { Saved, SaveRequest } from '../../domain/plan-save';
import type { SavedRoute } from '../../domain/saved-route';
import type { Upload } from '../../domain/sync/sender';
import { keptBothNotice } from '../../domain/sync/plan-answer';
import { useLibrary } from '../library-context';

const text = strings.library.save;

function announce({ route, keptBoth }: Saved, upload: Upload) {
  if (upload.announced) return;
  if (keptBoth) return notify(keptBothNotice(route));
  if (upload.failure) {
    const { body } = describeFailure(upload.failure);
    return notify({ tone: 'info', title: text.notUploaded, body });
  }
  const where = route.sync ? text.savedInAccount : text.savedOnDevice;
  notify({ tone: 'success', title: text.saved, body: where(route.name) });
}

/**
 * Saves a route, by way of Sign-in if it needs an account, and tells the user
 * how that went. It gives whether the route is saved, after the first try at
 * uploading; `onStored` is called before that try.
 */
export function useSaveRoute(
  onStored?: (saved: SavedRoute, request: SaveRequest) => void,
) {
  const library = useLibrary();
  const requireSignIn = useRequireSignIn();

  async function saveRoute(request: SaveRequest): Promise<boolean> {
    const result = await library.save(request);
    if (result.isOk()) {
      onStored?.(result.value.route, request);
      announce(result.value, await library.upload(result.value.route.id));
      return true;
    }
    if (result.error === 'full') {
      notify({ tone: 'error', title: text.full, body: strings.library.limit });
    }
    if (result.error !== 'signed-out') return false;
    if (!(await requireSignIn(text.signInReason, request.route.ownerId)))
      return false;
    // The account's routes count towards the limit.
    await library.pulling.getState().running;
    return saveRoute(request);
  }

  return useMutation({ mutationFn: saveRoute, gcTime: 0 });
}
