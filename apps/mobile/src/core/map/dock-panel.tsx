import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { radius, space } from '../theme';
import { Glass } from '../ui/glass';

import { usePanelLayout } from '../ui/use-panel-layout';
import type { Camera } from './camera';

interface DockPanelProps {
  camera: Camera;
  /** Spans the dock's lower edge. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The glass at the map's foot. A sheet takes its place, so none peeps out. */
export function DockPanel({ camera, footer, children }: DockPanelProps) {
  const { bottom, right } = useSafeAreaInsets();
  const { wide, compact, gutter } = usePanelLayout();
  const replaced = useStore(camera.state, ({ sheet }) => sheet !== undefined);
  const marginBottom = wide ? bottom + gutter : 0;
  return (
    <Glass
      aria-hidden={replaced}
      {...{ inert: replaced }}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && camera.setDock(layout.height + marginBottom)
      }
      style={[
        wide
          ? [styles.card, { marginBottom, marginRight: right + gutter }]
          : [styles.sheet, compact && styles.tight, { paddingBottom: bottom }],
        replaced && styles.replaced,
      ]}
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={{
          padding: gutter,
          paddingBottom: space.tiny,
          gap: compact ? space.tiny : space.small,
        }}
      >
        {children}
      </ScrollView>
      {footer}
    </Glass>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '55%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tight: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  card: { flexShrink: 1, borderRadius: radius.dialog },
  replaced: { opacity: 0, pointerEvents: 'none' },
});
