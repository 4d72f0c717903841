import { router } from 'expo-router';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { CrownIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { Sheet } from '@/core/ui/sheet';
import { Benefits } from './benefits';

const words = strings.premium;

/** Shown in place of a road leg to those who are not premium. */
export function UpsellSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title={words.title} onClose={onClose}>
      <Label>{words.upsell}</Label>
      <Benefits />
      <Button
        icon={CrownIcon}
        label={words.seePremium}
        onPress={() => {
          onClose();
          router.push('/premium');
        }}
      />
    </Sheet>
  );
}
