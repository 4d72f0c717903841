import type { Point } from '@route-distance/contract';
import { useEffect, useState, type ComponentType } from 'react';
import { useStore } from 'zustand';
import {
  RouteMenu,
  TrimSheet,
  useActiveDraft,
  useDrawing,
  useHighlight,
} from '@/features/drawing';
import { SpeedSheet } from '@/features/effort';
import { ElevationSheet } from '@/features/elevation';
import { SaveDialog } from '@/features/library';
import { UpsellSheet } from '@/features/premium';
import { ShareDialog } from '@/features/sharing';
import type { Panel } from '../domain/panel-store';
import { usePanels } from './panels-context';

interface PanelProps {
  onClose(): void;
}

function Speed({ onClose }: PanelProps) {
  const { mode, segments, distanceM } = useActiveDraft();
  return (
    <SpeedSheet
      mode={mode}
      distanceM={segments.length > 0 ? distanceM : undefined}
      onModeChange={useDrawing().roads.setMode}
      onClose={onClose}
    />
  );
}

function Elevation({ onClose }: PanelProps) {
  const { tools } = useDrawing();
  const route = useActiveDraft();
  const [scrubbed, setScrubbed] = useState<Point>();
  const [tapped, setTapped] = useState<{ alongM: number }>();
  useHighlight(scrubbed);
  useEffect(
    () => tools.onLineTap(([alongM]) => setTapped({ alongM: alongM! })),
    [tools],
  );
  // The tabs stay usable behind this sheet, so the route may change or go.
  useEffect(
    () => () => {
      setScrubbed(undefined);
      setTapped(undefined);
    },
    [route],
  );
  const gone = route.segments.length === 0;
  useEffect(() => void (gone && onClose()), [gone, onClose]);
  return (
    !gone && (
      <ElevationSheet {...{ route, tapped, onClose }} onScrub={setScrubbed} />
    )
  );
}

function Menu({ onClose }: PanelProps) {
  const { open } = usePanels();
  return <RouteMenu onTrim={() => open('trim')} onClose={onClose} />;
}

const PANELS: Record<Panel, ComponentType<PanelProps>> = {
  speed: Speed,
  elevation: Elevation,
  routeMenu: Menu,
  trim: TrimSheet,
  upsell: UpsellSheet,
  save: SaveDialog,
  share: ShareDialog,
};

/** The open sheet or dialog. */
export function OpenPanel() {
  const { state, close } = usePanels();
  const { panel } = useStore(state);
  const Content = panel && PANELS[panel];
  return Content && <Content onClose={close} />;
}
