import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { space } from '@/core/theme';
import { RouteIcon, SearchIcon } from '@/core/ui/icons';
import { Message } from '@/core/ui/message';
import { Shimmer } from '@/core/ui/shimmer';
import { TextField } from '@/core/ui/text-field';
import { searchRoutes } from '../../domain/search-routes';
import { useLibrary, useSavedRoutes } from '../library-context';
import { RouteRow } from './route-row';
import { SyncStatus } from './sync-status';

const text = strings.library.list;
const openMap = { label: text.draw, onPress: () => router.dismissTo('/') };

/** The search field scrolls with the rows, to leave them room on any screen. */
export function RouteList({ onChoose }: { onChoose(id: string): void }) {
  const library = useLibrary();
  const loaded = useStore(library.store, (state) => state.loaded);
  const pulling = useStore(library.pulling, ({ running }) => Boolean(running));
  const routes = useSavedRoutes();
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchRoutes(routes, query), [routes, query]);
  if (!loaded) return <Shimmer />;

  const empty =
    routes.length > 0 ? (
      <Message
        icon={SearchIcon}
        text={text.noMatch}
        action={{
          label: text.clearSearch,
          tone: 'plain',
          onPress: () => setQuery(''),
        }}
      />
    ) : (
      <Message
        icon={RouteIcon}
        text={pulling ? text.fetching : text.empty}
        action={pulling ? undefined : openMap}
      />
    );
  return (
    <FlashList
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RouteRow route={item} onPress={onChoose} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <View style={styles.header}>
          {routes.length > 0 && (
            <TextField
              hideLabel
              label={text.search}
              placeholder={text.search}
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
              inputMode="search"
            />
          )}
          <SyncStatus count={routes.length} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.small } });
