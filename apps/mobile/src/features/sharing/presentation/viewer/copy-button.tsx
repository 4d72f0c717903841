import { router } from 'expo-router';
import { useState } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Dialog } from '@/core/ui/dialog';
import { CopyIcon, FolderOpenIcon } from '@/core/ui/icons';
import { useAccount } from '@/features/account';
import { useSaveRoute } from '@/features/library';
import type { Snapshot } from '../../domain/share-links';

const text = strings.sharing.viewer;

/** Saves a shared route as one's own, and then leads to the saved routes. */
export function CopyButton({ snapshot }: { snapshot: Snapshot }) {
  const { name, route, speedKmh } = snapshot;
  const signedIn = Boolean(useAccount());
  const saving = useSaveRoute();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function copy(memos = route.memos) {
    close();
    saving.mutate({ name, speedKmh, route: { ...route, memos } });
  }

  if (saving.data) {
    return (
      <Button
        tone="plain"
        icon={FolderOpenIcon}
        label={text.openList}
        onPress={() => router.push('/routes')}
      />
    );
  }
  return (
    <>
      <Button
        icon={CopyIcon}
        label={text.copy}
        busy={saving.isPending}
        onPress={() =>
          route.memos.length > 0 && !signedIn ? setAsking(true) : copy()
        }
      />
      {asking && (
        <Dialog
          stacked
          title={text.memosTitle}
          body={text.memosBody}
          actions={[
            { label: text.keepMemos, tone: 'primary', onPress: () => copy() },
            { label: text.dropMemos, onPress: () => copy([]) },
            { label: strings.common.cancel, onPress: close },
          ]}
          onClose={close}
        />
      )}
    </>
  );
}
