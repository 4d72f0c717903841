import { router } from 'expo-router';
import { useState } from 'react';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import type { ButtonProps } from '@/core/ui/button';
import { Dialog } from '@/core/ui/dialog';
import { Label } from '@/core/ui/label';
import { useActiveDraft, useDrafts, useDrawing } from '@/features/drawing';
import { useSpeedKmh } from '@/features/effort';
import { followLink, linkTo } from '../../domain/draft-link';
import { isFull } from '../../domain/plan-save';
import type { SavedRoute } from '../../domain/saved-route';
import { useSavedRoutes } from '../library-context';
import { NameField, useDraftNameForm } from '../name-form';
import { useCloseWithDraft } from '../use-close-with-draft';
import { useSaveRoute } from './use-save-route';

const text = strings.library.save;

/** Names the active draft and saves it, or updates the route it came from. */
export function SaveDialog({ onClose }: { onClose(): void }) {
  const draft = useActiveDraft();
  const tab = useDrafts(({ activeTab }) => activeTab);
  const { drafts } = useDrawing();
  const speedKmh = useSpeedKmh(draft.mode);
  const form = useDraftNameForm(draft.savedRouteId);
  const routes = useSavedRoutes();
  // The save itself changes these; the dialog keeps its look until it closes.
  const [held, hold] = useState<{ routes: SavedRoute[]; link?: string }>();
  const shown = held ?? { routes, link: draft.savedRouteId };
  const linked = followLink(shown.routes, shown.link);
  const full = isFull(shown.routes);
  const saving = useSaveRoute((saved, { route }) => {
    // By now the tab may hold another drawing.
    if (drafts.draft(tab).points === route.points)
      drafts.link(tab, linkTo(saved), saved.sync?.ownerId);
  });
  useCloseWithDraft(onClose);

  const submit = (updating?: string) =>
    form.handleSubmit(({ name }) => {
      if (saving.isPending) return;
      hold(shown);
      saving.mutate(
        { name, route: draft, speedKmh, updating },
        { onSettled: (saved) => (saved ? onClose() : hold(undefined)) },
      );
    })();
  const saveButton = (label: string, updating?: string): ButtonProps => ({
    label,
    busy: saving.isPending && saving.variables.updating === updating,
    onPress: () => submit(updating),
  });
  const makeRoom: ButtonProps = {
    label: strings.library.list.title,
    onPress() {
      onClose();
      router.push('/routes');
    },
  };
  const addNew = full
    ? makeRoom
    : saveButton(linked ? text.saveAsNew : text.save);
  const cancel = {
    label: saving.isPending ? strings.common.close : strings.common.cancel,
    onPress: onClose,
  };

  const place = draft.memos.length > 0 ? text.inAccount : text.onDevice;
  const origin = linked?.outdated ? text.outdated : text.opened;
  return (
    <Dialog
      title={text.title}
      body={linked ? origin(linked.route.name) : full ? undefined : place}
      stacked={Boolean(linked)}
      actions={
        linked
          ? [
              { ...saveButton(text.update, shown.link), tone: 'primary' },
              addNew,
              cancel,
            ]
          : [cancel, { ...addNew, tone: 'primary' }]
      }
      onClose={onClose}
    >
      {(linked || !full) && (
        <NameField form={form} onSubmit={linked ? undefined : () => submit()} />
      )}
      {full && (
        <Label role="alert" type="subhead" color={colors.errorText}>
          {strings.library.limit}
        </Label>
      )}
    </Dialog>
  );
}
