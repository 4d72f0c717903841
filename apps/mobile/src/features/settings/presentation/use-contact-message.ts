import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { failureOf } from '@/core/errors/failure';
import { retryAfterSignIn } from '@/core/errors/retry-after-sign-in';
import { notify, notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { goBack } from '@/core/ui/go-back';
import { useRequireSignIn, useViewerId } from '@/features/account';
import type { ContactDraft } from '../domain/contact';
import { useContactSender } from './contact-context';

const KEY = ['contact-draft'];

/** The unsent message and its sending, which outlasts a visit to the page. */
export function useContactMessage() {
  const sender = useContactSender();
  const requireSignIn = useRequireSignIn();
  const viewerId = useViewerId();
  const queryClient = useQueryClient();
  const { data: draft, dataUpdatedAt: readAt } = useQuery({
    queryKey: [...KEY, viewerId],
    queryFn: sender.readDraft,
    gcTime: 0,
  });
  const { mutate } = useMutation({
    mutationKey: KEY,
    mutationFn: (message: ContactDraft) =>
      retryAfterSignIn(
        () => requireSignIn(strings.account.expired, viewerId),
        () => sender.send(message),
      ),
    onSuccess(end) {
      if (end === 'cancelled') return;
      notify({ tone: 'success', ...strings.settings.contact.sent });
      return queryClient.invalidateQueries({ queryKey: KEY });
    },
    onError: (error) => notifyFailure(failureOf(error)),
  });

  return {
    draft,
    readAt,
    isSending: useIsMutating({ mutationKey: KEY }) > 0,
    send(message: ContactDraft) {
      if (queryClient.isMutating({ mutationKey: KEY })) return;
      // Passed to `mutate`, this does not run if the user has already left.
      mutate(message, { onSuccess: (end) => end === 'cancelled' || goBack() });
    },
  };
}
