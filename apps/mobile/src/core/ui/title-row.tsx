import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../strings';
import { space } from '../theme';
import { IconButton } from './icon-button';
import { XIcon } from './icons';
import { Label } from './label';

interface TitleRowProps {
  title: string;
  figure?: ReactNode;
  onClose(): void;
}

/** The compact head of a low sheet. */
export function TitleRow({ title, figure, onClose }: TitleRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Label role="heading" type="headline">
          {title}
        </Label>
        {figure !== undefined && (
          <Label testID="sheet-figure" type="title" figures>
            {figure}
          </Label>
        )}
      </View>
      <IconButton icon={XIcon} label={strings.common.close} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
});
