import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { FieldGroup } from '@/core/ui/field-group';
import { Label } from '@/core/ui/label';
import { Page } from '@/core/ui/page';
import { GESTURE_DRAWINGS, type GestureDrawing } from './gesture-drawings';
import { GesturePicture } from './gesture-picture';

const words = strings.gestures;

/** Every gesture on one page, each with a small drawing. */
export function GesturesScreen() {
  return (
    <Page title={words.title}>
      {Object.entries(GESTURE_DRAWINGS).map(([group, drawings]) => (
        <FieldGroup
          key={group}
          label={words.groups[group as keyof typeof words.groups]}
        >
          {Object.entries<GestureDrawing>(drawings).map(([name, drawing]) => {
            const [title, how] = words.rows[name as keyof typeof words.rows];
            return (
              <View key={name} accessible style={styles.row}>
                <GesturePicture drawing={drawing} />
                <View style={styles.words}>
                  <Label strong>{title}</Label>
                  <Label type="footnote" color={colors.secondaryText}>
                    {how}
                  </Label>
                </View>
              </View>
            );
          })}
        </FieldGroup>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.inset,
  },
  words: { flex: 1 },
});
