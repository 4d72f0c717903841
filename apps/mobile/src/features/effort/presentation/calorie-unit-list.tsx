import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { colors, radius, space } from '@/core/theme';
import { CheckIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { Touchable } from '@/core/ui/touchable';
import { CALORIE_UNITS, FOOD_KCAL } from '../domain/foods';
import { useProfileStore } from './profile-context';

const words = strings.effort;

/** Picks what calories are shown in: kcal, or one of the foods. */
export function CalorieUnitList({ onPicked }: { onPicked?(): void }) {
  const store = useProfileStore();
  const picked = useStore(store, ({ calorieUnit }) => calorieUnit);
  return (
    <View role="radiogroup" aria-label={words.calorieUnit}>
      {CALORIE_UNITS.map((unit) => (
        <Touchable
          key={unit}
          role="radio"
          aria-checked={unit === picked}
          onPress={() => {
            store.setState({ calorieUnit: unit });
            onPicked?.();
          }}
          style={[styles.row, unit === picked && styles.picked]}
        >
          <View style={styles.mark}>
            {unit === picked && (
              <CheckIcon size={MARK} color={colors.primaryText} />
            )}
          </View>
          <Label strong={unit === picked} style={styles.name}>
            {words.units[unit].name}
          </Label>
          <Label type="footnote" figures color={colors.secondaryText}>
            {unit === 'kcal'
              ? words.units.kcal.counted
              : words.kcalEach(FOOD_KCAL[unit].toLocaleString('en'))}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

const MARK = 20;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderRadius: radius.card,
  },
  picked: { backgroundColor: colors.primaryTint },
  mark: { width: MARK },
  name: { flex: 1 },
});
