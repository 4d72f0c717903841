import { useEffect } from 'react';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { Dialog } from '@/core/ui/dialog';
import { usePremium } from './premium-context';

const words = strings.premium.test;

/** The local billing's stand-in for a store's payment sheet. */
export function TestCheckoutDialog() {
  const { checkout } = usePremium();
  const answer = useStore(checkout, (state) => state.answer);
  useEffect(() => () => checkout.getState().answer?.('cancelled'), [checkout]);
  if (!answer) return null;
  const cancel = () => answer('cancelled');
  return (
    <Dialog
      title={words.title}
      body={words.question}
      onClose={cancel}
      actions={[
        {
          label: words.succeed,
          tone: 'primary',
          onPress: () => answer('approved'),
        },
        {
          label: words.fail,
          tone: 'danger',
          onPress: () => answer('declined'),
        },
        { label: strings.common.cancel, onPress: cancel },
      ]}
    />
  );
}
