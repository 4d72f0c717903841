import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Glass } from './glass';
import { IconButton, type IconButtonProps } from './icon-button';

/** A square button for use over the map, within a `ChipGroup`. */
export function Chip(button: IconButtonProps) {
  return <IconButton {...button} style={styles.chip} />;
}

/** One piece of glass under one chip or several, with no gap to miss into. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return (
    <Glass style={styles.group}>
      {Children.toArray(children).map((chip, i) => (
        <Fragment key={i}>
          {i > 0 && <View style={styles.divider} />}
          {chip}
        </Fragment>
      ))}
    </Glass>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.chip },
  chip: { borderRadius: radius.chip, backgroundColor: 'transparent' },
  divider: {
    height: 1,
    marginBottom: -1,
    marginHorizontal: space.small,
    backgroundColor: colors.inset,
  },
});
