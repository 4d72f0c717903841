export { TABS, type Draft, type TabIndex } from './domain/draft';
export { activeTabOf } from './domain/drafts';
export type { Drawing } from './domain/drawing';
export { EditActions } from './presentation/controls/edit-actions';
export { EditAnnouncer } from './presentation/controls/edit-announcer';
export { EditChips } from './presentation/controls/edit-chips';
export { PointerButtons } from './presentation/controls/pointer-buttons';
export { RouteDetail } from './presentation/controls/route-detail';
export { RouteMenu } from './presentation/controls/route-menu';
export { RouteTabs } from './presentation/controls/route-tabs';
export { SummaryCard } from './presentation/controls/summary-card';
export { ToolBar } from './presentation/controls/tool-bar';
export { useUndoKeys } from './presentation/controls/use-undo-keys';
export {
  DrawingProvider,
  useActiveDraft,
  useDraftActions,
  useDrafts,
  useDrawing,
  useLiveDistanceM,
} from './presentation/drawing-context';
export { DrawingMap } from './presentation/map/drawing-map';
export { MemoSheet } from './presentation/memos/memo-sheet';
export { OpenMapNotes } from './presentation/overlay/open-map-notes';
export { RouteViewer } from './presentation/viewer/route-viewer';
