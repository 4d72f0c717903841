import { useState } from 'react';
import { failureOf } from '@/core/errors/failure';
import { notify, notifyFailure } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { Dialog } from '@/core/ui/dialog';
import { LogOutIcon } from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { useAccountActions } from '@/features/account';
import { useUnsentCount } from '@/features/library';

const words = strings.settings;

/** Signs out, after a question if the server has not had every change yet. */
export function SignOutRow() {
  const { signOut } = useAccountActions();
  const unsent = useUnsentCount();
  const [warnedOf, warn] = useState(0);
  const close = () => warn(0);

  function leave() {
    close();
    signOut().then(
      () => notify({ tone: 'info', ...words.signedOut }),
      (error) => notifyFailure(failureOf(error)),
    );
  }

  return (
    <>
      <ListRow
        icon={LogOutIcon}
        title={words.signOut}
        trailing={null}
        onPress={() => (unsent > 0 ? warn(unsent) : leave())}
      />
      {warnedOf > 0 && (
        <Dialog
          title={words.unsentTitle(warnedOf)}
          body={words.unsentWarning}
          onClose={close}
          actions={[
            { label: strings.common.cancel, onPress: close },
            { label: words.signOut, tone: 'danger', onPress: leave },
          ]}
        />
      )}
    </>
  );
}
