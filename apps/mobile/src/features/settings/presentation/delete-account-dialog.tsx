import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { failureOf } from '@/core/errors/failure';
import { notify, notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { Dialog } from '@/core/ui/dialog';
import {
  useAccount,
  useAccountActions,
  useIsPremium,
} from '@/features/account';

const words = strings.settings;

export function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const premium = useIsPremium();
  const { mutate, isPending } = useMutation({
    mutationFn: useAccountActions().deleteAccount,
    onSuccess: () => notify({ tone: 'success', title: words.deleted }),
    onError: (error) => notifyFailure(failureOf(error)),
    // After a 401 the next account may be another, so this asks anew.
    onSettled: onClose,
  });
  // So it does if another window changes the account under the question.
  const userId = useAccount()?.userId;
  const [askedOf] = useState(userId);
  useEffect(() => {
    if (userId !== askedOf) onClose();
  }, [userId, askedOf, onClose]);
  return (
    <Dialog
      title={words.deleteQuestion}
      body={
        premium
          ? `${words.deleteWarning} ${words.deletePremiumWarning}`
          : words.deleteWarning
      }
      onClose={onClose}
      actions={[
        { label: strings.common.cancel, disabled: isPending, onPress: onClose },
        {
          label: words.delete,
          tone: 'danger',
          busy: isPending,
          onPress: () => mutate(),
        },
      ]}
    />
  );
}
