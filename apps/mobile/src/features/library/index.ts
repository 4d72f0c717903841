export {
  LibraryProvider,
  useUnsentCount,
} from './presentation/library-context';
export { RoutesScreen } from './presentation/list/routes-screen';
export { NameField, useDraftNameForm } from './presentation/name-form';
export { SaveDialog } from './presentation/save/save-dialog';
export { useSaveRoute } from './presentation/save/use-save-route';
export { useCloseWithDraft } from './presentation/use-close-with-draft';
