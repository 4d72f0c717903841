import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { strings } from '../strings';
import { colors, radius, space } from '../theme';
import { IconButton } from './icon-button';
import { ChevronLeftIcon, XIcon } from './icons';
import { Label } from './label';

interface TitleCardProps {
  title: string;
  onBack?(): void;
  onClose?(): void;
}

/** The large title that heads every sheet and page. */
export function TitleCard({ title, onBack, onClose }: TitleCardProps) {
  const small = useWindowDimensions().height < 700;
  return (
    <View style={[styles.card, small && styles.small]}>
      {onBack && (
        <IconButton
          icon={ChevronLeftIcon}
          label={strings.common.back}
          onPress={onBack}
        />
      )}
      <Label
        role="heading"
        type={small ? 'title' : 'largeTitle'}
        style={styles.title}
      >
        {title}
      </Label>
      {onClose && (
        <IconButton
          icon={XIcon}
          label={strings.common.close}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  small: { paddingVertical: space.tiny },
  title: { flex: 1 },
});
