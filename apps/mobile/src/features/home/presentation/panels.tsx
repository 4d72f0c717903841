import type { Point } from '@route-distance/contract';
import { useCallback, useEffect } from 'react';
import { RouteMenu, useActiveDraft, useDrawing } from '@/features/drawing';
import { SpeedSheet } from '@/features/effort';
import { ElevationSheet } from '@/features/elevation';
import { SaveDialog } from '@/features/library';
import { UpsellSheet } from '@/features/premium';
import { ShareDialog } from '@/features/sharing';

interface PanelProps {
  onClose(): void;
}

function Speed({ onClose }: PanelProps) {
  return (
    <SpeedSheet
      mode={useActiveDraft().mode}
      onModeChange={useDrawing().drafts.setMode}
      onClose={onClose}
    />
  );
}

function Elevation({ onClose }: PanelProps) {
  const { session, camera } = useDrawing();
  const route = useActiveDraft();
  const scrub = useCallback(
    (highlight?: Point) => {
      session.setState({ highlight });
      if (highlight) camera.reveal(highlight);
    },
    [session, camera],
  );
  useEffect(() => () => scrub(), [scrub, route]);
  // The map stays usable behind this sheet, so the route may go meanwhile.
  const gone = route.segments.length === 0;
  useEffect(() => void (gone && onClose()), [gone, onClose]);
  return (
    !gone && <ElevationSheet route={route} onScrub={scrub} onClose={onClose} />
  );
}

/** The sheets and dialogs of the home screen. One is open at a time. */
export const PANELS = {
  speed: Speed,
  elevation: Elevation,
  routeMenu: RouteMenu,
  upsell: UpsellSheet,
  save: SaveDialog,
  share: ShareDialog,
};
export type Panel = keyof typeof PANELS;
