import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { FieldGroup } from '@/core/ui/field-group';
import { Label } from '@/core/ui/label';
import { Page } from '@/core/ui/page';
import { Segmented } from '@/core/ui/segmented';
import { TextField } from '@/core/ui/text-field';
import { SEXES } from '../domain/profile';
import { AGE, WEIGHT_KG } from '../domain/quantities';
import { CalorieUnitList } from './calorie-unit-list';
import { useProfileStore } from './profile-context';
import { useQuantityField } from './use-quantity-field';

const words = strings.effort;
const SEX_OPTIONS = SEXES.map((value) => ({
  value,
  label: words.sexes[value],
}));

export function ProfileScreen() {
  const store = useProfileStore();
  const profile = useStore(store);
  const age = useQuantityField({
    quantity: AGE,
    label: words.age,
    value: profile.age,
    onChange: (age) => store.setState({ age }),
  });
  const weight = useQuantityField({
    quantity: WEIGHT_KG,
    label: words.weight,
    value: profile.weightKg,
    onChange: (weightKg) => store.setState({ weightKg }),
  });
  return (
    <Page title={words.profileTitle}>
      <FieldGroup label={words.sex}>
        <Segmented
          label={words.sex}
          options={SEX_OPTIONS}
          value={profile.sex}
          onChange={(sex) => store.setState({ sex })}
        />
      </FieldGroup>
      <View style={styles.pair}>
        <View style={styles.half}>
          <TextField {...age.input} />
        </View>
        <View style={styles.half}>
          <TextField {...weight.input} />
        </View>
      </View>
      <Label type="footnote" color={colors.secondaryText}>
        {words.profileNote}
      </Label>
      <FieldGroup label={words.calorieUnit}>
        <CalorieUnitList />
      </FieldGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.medium },
  half: { flex: 1 },
});
