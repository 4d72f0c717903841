import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { describeFailure, failureOf } from '@/core/errors/failure';
import { notify, notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { CircleAlertIcon, InfoIcon } from '@/core/ui/icons';
import { Message } from '@/core/ui/message';
import { Shimmer } from '@/core/ui/shimmer';
import { useCore } from '@/core/wiring/core-services';
import { useAccount } from '@/features/account';
import type { Outcome } from '../domain/purchases';
import { usePremium } from './premium-context';
import { TermsCard } from './terms-card';

const words = strings.premium;
const TONES = {
  member: 'success',
  declined: 'error',
  nothing: 'info',
  pending: 'info',
  refused: 'error',
  taken: 'error',
} as const;

function announce(outcome: Outcome) {
  if (outcome !== 'cancelled')
    notify({ tone: TONES[outcome], ...words.outcomes[outcome] });
}

/** The offer with its two buttons, or why there is none. */
export function OfferPanel() {
  const { purchases } = usePremium();
  const userId = useAccount()?.userId;
  const unconfirmed = useStore(
    purchases.unconfirmed,
    (waiting) => userId && waiting[userId],
  );
  const localMode = useStore(
    useCore().serverConfig,
    ({ config }) => config?.localMode,
  );
  const offer = useQuery({
    queryKey: ['offer', localMode],
    queryFn: async () => (await purchases.getOffer()) ?? null,
  });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: 'buy' | 'restore') => purchases[action](),
    onSuccess: announce,
    onError: (error) => notifyFailure(failureOf(error)),
  });
  const pressFor = (action: 'buy' | 'restore') => ({
    busy: isPending && variables === action,
    disabled: isPending && variables !== action,
    onPress: () => mutate(action),
  });

  if (offer.isPending) return <Shimmer label={words.loadingOffer} />;
  if (offer.isError) {
    return (
      <Message
        icon={CircleAlertIcon}
        text={describeFailure(failureOf(offer.error)).body}
        action={{ label: strings.common.retry, onPress: () => offer.refetch() }}
      />
    );
  }
  if (!offer.data) return <Message icon={InfoIcon} text={words.notSetUp} />;
  return (
    <>
      <TermsCard
        title={offer.data.title}
        terms={unconfirmed ? words.unconfirmed : offer.data.terms}
      />
      <Button
        label={unconfirmed ? words.confirm : words.buy}
        {...pressFor('buy')}
      />
      <Button tone="plain" label={words.restore} {...pressFor('restore')} />
    </>
  );
}
