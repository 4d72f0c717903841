import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { radius, size, space } from '@/core/theme';
import { Glass } from '@/core/ui/glass';
import { IconButton } from '@/core/ui/icon-button';
import { MenuIcon } from '@/core/ui/icons';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import { RouteTabs } from '@/features/drawing';

export function TopBar() {
  const side = usePanelLayout().compact ? size.touch : size.topBar;
  return (
    <View style={styles.bar}>
      <RouteTabs />
      <Glass style={styles.menu}>
        <IconButton
          testID="menu"
          icon={MenuIcon}
          label={strings.home.menu}
          onPress={() => router.navigate('/settings')}
          style={[styles.button, { width: side, height: side }]}
        />
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: size.panel,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.small,
  },
  menu: { borderRadius: radius.control },
  button: { borderRadius: radius.control, backgroundColor: 'transparent' },
});
