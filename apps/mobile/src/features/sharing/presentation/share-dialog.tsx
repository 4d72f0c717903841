import { setStringAsync } from 'expo-clipboard';
import { openShareSheet } from '@/core/device/share-sheet';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Dialog } from '@/core/ui/dialog';
import { Label } from '@/core/ui/label';
import { useActiveDraft } from '@/features/drawing';
import { useSpeedKmh } from '@/features/effort';
import {
  NameField,
  useCloseWithDraft,
  useDraftNameForm,
} from '@/features/library';
import { useCreateLink } from './use-create-link';

const text = strings.sharing;

/**
 * Makes a link to the active draft and opens the system's share sheet. The
 * link stays on show, to be copied, if that sheet does not take it.
 */
export function ShareDialog({ onClose }: { onClose(): void }) {
  const route = useActiveDraft();
  const speedKmh = useSpeedKmh(route.mode);
  const form = useDraftNameForm(route.savedRouteId);
  const creating = useCreateLink();
  const url = creating.data;
  useCloseWithDraft(onClose);

  const submit = () =>
    form.handleSubmit(({ name }) => {
      if (creating.isPending) return;
      const onSuccess = async (made?: string) => {
        if (made && (await openShareSheet(name, made))) onClose();
      };
      creating.mutate({ name, route, speedKmh }, { onSuccess });
    })();

  async function copy(link: string) {
    if (await setStringAsync(link)) {
      notify({ tone: 'success', title: text.copied });
      onClose();
    } else notify({ tone: 'error', title: text.notCopied });
  }

  return (
    <Dialog
      title={url ? text.ready : text.title}
      body={text.terms}
      actions={[
        { label: strings.common[url ? 'close' : 'cancel'], onPress: onClose },
        {
          label: url ? text.copyLink : text.create,
          tone: 'primary',
          busy: creating.isPending,
          onPress: () => (url ? copy(url) : submit()),
        },
      ]}
      onClose={onClose}
    >
      {url ? (
        <Label selectable type="subhead" color={colors.accentText}>
          {url}
        </Label>
      ) : (
        <NameField form={form} onSubmit={submit} />
      )}
    </Dialog>
  );
}
