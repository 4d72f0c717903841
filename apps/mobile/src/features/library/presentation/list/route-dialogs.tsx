import { strings } from '@/core/strings';
import { Dialog } from '@/core/ui/dialog';
import type { SavedRoute } from '../../domain/saved-route';
import { useLibrary } from '../library-context';
import { NameField, useNameForm } from '../name-form';

const text = strings.library.list;

interface RouteDialogProps {
  route: SavedRoute;
  onClose(): void;
}

export function RenameDialog({ route, onClose }: RouteDialogProps) {
  const { rename } = useLibrary();
  const form = useNameForm(route.name);
  const submit = () =>
    form.handleSubmit(async ({ name }) => {
      if (await rename(route.id, name)) onClose();
    })();
  return (
    <Dialog
      title={text.renameTitle}
      actions={[
        { label: strings.common.cancel, onPress: onClose },
        { label: text.rename, tone: 'primary', onPress: submit },
      ]}
      onClose={onClose}
    >
      <NameField form={form} autoFocus onSubmit={submit} />
    </Dialog>
  );
}

export function DeleteDialog({ route, onClose }: RouteDialogProps) {
  const { remove } = useLibrary();
  const warn = route.sync ? text.deleteFromAccount : text.deleteFromDevice;
  return (
    <Dialog
      title={text.deleteTitle}
      body={warn(route.name)}
      actions={[
        { label: strings.common.cancel, onPress: onClose },
        {
          label: text.delete,
          tone: 'danger',
          async onPress() {
            if (await remove(route.id)) onClose();
          },
        },
      ]}
      onClose={onClose}
    />
  );
}
