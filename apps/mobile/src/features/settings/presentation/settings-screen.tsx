import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CreditsDialog } from '@/core/config/credits-dialog';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { FieldGroup } from '@/core/ui/field-group';
import {
  CrownIcon,
  FlameIcon,
  FolderOpenIcon,
  InfoIcon,
  MailIcon,
  PointerIcon,
  UtensilsIcon,
} from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { ListRow } from '@/core/ui/list-row';
import { Page } from '@/core/ui/page';
import { Sheet } from '@/core/ui/sheet';
import { CalorieUnitList, useCalorieUnitName } from '@/features/effort';
import { useMembership } from '@/features/premium';
import { AccountRows } from './account-rows';
import { DeleteAccountDialog } from './delete-account-dialog';
import { useContactSender } from './contact-context';

const words = strings.settings;

export function SettingsScreen() {
  const [open, setOpen] = useState<'units' | 'delete' | 'credits'>();
  const close = () => setOpen(undefined);
  const membership = useMembership();
  const calorieUnit = useCalorieUnitName();
  const { appVersion } = useContactSender();
  return (
    <View style={styles.screen}>
      <Page title={words.title}>
        <View>
          <ListRow
            icon={FolderOpenIcon}
            title={words.savedRoutes}
            onPress={() => router.navigate('/routes')}
          />
          <ListRow
            icon={FlameIcon}
            title={strings.effort.profileTitle}
            detail={words.profileDetail}
            onPress={() => router.navigate('/profile')}
          />
          <ListRow
            icon={CrownIcon}
            title={strings.premium.title}
            detail={membership ? membership.until : words.premiumDetail}
            onPress={() => router.navigate('/premium')}
          />
          <ListRow
            icon={UtensilsIcon}
            title={words.units}
            detail={words.unitsDetail(calorieUnit)}
            onPress={() => setOpen('units')}
          />
        </View>
        <FieldGroup label={words.account}>
          <AccountRows onDelete={() => setOpen('delete')} />
        </FieldGroup>
        <FieldGroup label={words.help}>
          <ListRow
            icon={PointerIcon}
            title={strings.gestures.title}
            detail={strings.gestures.detail}
            onPress={() => router.navigate('/gestures')}
          />
          <ListRow
            icon={MailIcon}
            title={words.contact.title}
            onPress={() => router.navigate('/contact')}
          />
          <ListRow
            icon={InfoIcon}
            title={words.credits}
            onPress={() => setOpen('credits')}
          />
        </FieldGroup>
        <Label
          type="footnote"
          color={colors.secondaryText}
          style={styles.version}
        >
          {words.version(strings.common.appName, appVersion)}
        </Label>
      </Page>
      {open === 'units' && (
        <Sheet title={strings.effort.calorieUnit} onClose={close}>
          <CalorieUnitList onPicked={close} />
        </Sheet>
      )}
      {open === 'delete' && <DeleteAccountDialog onClose={close} />}
      {open === 'credits' && <CreditsDialog onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  version: { textAlign: 'center' },
});
