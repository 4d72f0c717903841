import { useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { Page } from '@/core/ui/page';
import { useLibrary, useSavedRoutes } from '../library-context';
import { DeleteDialog, RenameDialog } from './route-dialogs';
import { RouteList } from './route-list';
import { RouteSheet } from './route-sheet';

type Step = 'choose' | 'rename' | 'delete';

/** The saved routes, with the sheet or dialog for the one that was tapped. */
export function RoutesScreen() {
  const { pull } = useLibrary();
  const [chosen, setChosen] = useState<{ id: string; step: Step }>();
  const route = useSavedRoutes().find(({ id }) => id === chosen?.id);
  const step = chosen?.step;
  const choose = useCallback((id: string) => {
    Keyboard.dismiss();
    setChosen({ id, step: 'choose' });
  }, []);
  const close = () => setChosen(undefined);
  useEffect(() => void pull(), [pull]);

  return (
    <View style={styles.screen}>
      <Page fixed title={strings.library.list.title}>
        <RouteList onChoose={choose} />
      </Page>
      {route && step === 'choose' && (
        <RouteSheet
          route={route}
          onRename={() => setChosen({ id: route.id, step: 'rename' })}
          onDelete={() => setChosen({ id: route.id, step: 'delete' })}
          onClose={close}
        />
      )}
      {route && step === 'rename' && (
        <RenameDialog route={route} onClose={close} />
      )}
      {route && step === 'delete' && (
        <DeleteDialog route={route} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
