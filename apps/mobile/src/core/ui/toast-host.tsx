import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, useStore } from 'zustand';
import { notices } from '../notices/notices';
import { size, space } from '../theme';
import { Toast } from './toast';

/** A dialog covers the screen's host, so the latest one shows the notice. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the current notice under the top bar. */
export function ToastHost() {
  const id = useId();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);
  const notice = useStore(notices, ({ current }) => current);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useHosts.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id]);

  return (
    onTop &&
    notice && (
      <View style={[styles.host, { top: top + size.topBar + space.large }]}>
        <Toast notice={notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
