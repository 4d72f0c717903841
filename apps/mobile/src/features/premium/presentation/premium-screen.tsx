import { router } from 'expo-router';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { MapIcon } from '@/core/ui/icons';
import { Page } from '@/core/ui/page';
import { Benefits } from './benefits';
import { OfferPanel } from './offer-panel';
import { TermsCard } from './terms-card';
import { TestCheckoutDialog } from './test-checkout-dialog';
import { useMembership } from './use-membership';

const words = strings.premium;

export function PremiumScreen() {
  const membership = useMembership();
  return (
    <Page title={words.title}>
      <Benefits />
      {membership ? (
        <>
          <TermsCard title={words.member} terms={membership.until} />
          <Button
            icon={MapIcon}
            label={words.openMap}
            onPress={() => router.dismissTo('/')}
          />
        </>
      ) : (
        <OfferPanel />
      )}
      <TestCheckoutDialog />
    </Page>
  );
}
