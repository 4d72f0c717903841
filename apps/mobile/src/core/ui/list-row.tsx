import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space, tintOf } from '../theme';
import { ChevronRightIcon, type Icon } from './icons';
import { Label } from './label';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: Icon;
  title: string;
  /** Shown after the title and a dot. */
  figure?: string;
  detail?: string;
  danger?: boolean;
  /** The icon's colour, where that means something. */
  color?: string;
  /** Takes the chevron's place, outside the pressed area. */
  trailing?: ReactNode;
}

export function ListRow({
  icon: Glyph,
  title,
  figure,
  detail,
  danger,
  color,
  trailing,
  ...touchable
}: ListRowProps) {
  const ink = danger ? colors.errorText : colors.text;
  const Main = touchable.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Main {...(touchable as object)} style={styles.main}>
        <View
          style={[
            styles.badge,
            danger && styles.dangerBadge,
            color && { backgroundColor: tintOf(color) },
          ]}
        >
          <Glyph
            size={22}
            color={danger ? ink : (color ?? colors.primaryText)}
          />
        </View>
        <View style={styles.words}>
          <Label strong color={ink}>
            {title}
            {figure && <Label figures>{` · ${figure}`}</Label>}
          </Label>
          {detail && (
            <Label type="footnote" color={colors.secondaryText}>
              {detail}
            </Label>
          )}
        </View>
        {touchable.onPress && trailing === undefined && (
          <ChevronRightIcon size={20} color={colors.border} />
        )}
      </Main>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.inset,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.small,
  },
  badge: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.touch / 2,
    backgroundColor: colors.primaryTint,
  },
  dangerBadge: { backgroundColor: colors.inset },
  words: { flex: 1 },
});
