import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { create, useStore } from 'zustand';
import { notices } from '../notices/notices';
import { space } from '../theme';
import { Toast } from './toast';

/** A dialog covers the screen's host, so the latest one shows the notice. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the current notice. Each screen puts it where it covers nothing. */
export function ToastHost({ style }: Pick<ViewProps, 'style'>) {
  const id = useId();
  const focused = useIsFocused();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);
  const notice = useStore(notices, ({ current }) => current);
  useEffect(() => {
    if (!focused) return;
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useHosts.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id, focused]);

  return (
    onTop &&
    notice && (
      <View style={[styles.host, style]}>
        <Toast notice={notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  host: {
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    pointerEvents: 'box-none',
  },
});
