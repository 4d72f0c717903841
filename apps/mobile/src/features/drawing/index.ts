export { TABS, type Draft, type TabIndex } from './domain/draft';
export { activeTabOf } from './domain/drafts';
export type { Drawing } from './domain/drawing';
export { EditActions } from './presentation/controls/edit-actions';
export { RouteTabs } from './presentation/controls/route-tabs';
export { ToolBar } from './presentation/controls/tool-bar';
export { useEditAnnouncements } from './presentation/controls/use-edit-announcements';
export { useUndoKeys } from './presentation/controls/use-undo-keys';
export {
  DrawingProvider,
  liveDistanceM,
  useActiveDraft,
  useDrafts,
  useDrawing,
  useLiveFigure,
  useTools,
} from './presentation/drawing-context';
export { GesturesScreen } from './presentation/help/gestures-screen';
export { DrawingMap } from './presentation/map/drawing-map';
export { MemoSheet } from './presentation/memos/memo-sheet';
export { RouteMenu } from './presentation/menu/route-menu';
export { OpenMapNotes } from './presentation/overlay/open-map-notes';
export { PointerButtons } from './presentation/pointer/pointer-buttons';
export { EditChange } from './presentation/summary/edit-change';
export { RouteDetail } from './presentation/summary/route-detail';
export {
  DistanceFigure,
  SummaryCard,
} from './presentation/summary/summary-card';
export { TrimSheet } from './presentation/trim/trim-sheet';
export { useHighlight } from './presentation/use-highlight';
export { RouteViewer } from './presentation/viewer/route-viewer';
