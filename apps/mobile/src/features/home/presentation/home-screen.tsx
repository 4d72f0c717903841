import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import { MapFrame } from '@/core/map/map-frame';
import { MapGapNote } from '@/core/map/map-gap-note';
import { noteChangeUnderPress } from '@/core/ui/repeat-guard';
import {
  DrawingMap,
  MemoSheet,
  OpenMapNotes,
  PointerButtons,
  useDrawing,
  useEditAnnouncements,
  useUndoKeys,
} from '@/features/drawing';
import { BannerAd } from '@/features/premium';
import { spotInLink } from '../domain/link-spot';
import { Dock } from './dock';
import { HomeMapButtons } from './home-map-buttons';
import { useMapCentring } from './map-centring-context';
import { OpenPanel } from './panels';
import { TopBar } from './top-bar';

export function HomeScreen() {
  const { camera, touches } = useDrawing();
  const { openingView } = useMapCentring();

  const { lat, lng, zoom } = useLocalSearchParams();
  useLayoutEffect(
    () => openingView.show(spotInLink({ lat, lng, zoom })),
    [openingView, lat, lng, zoom],
  );
  useEditAnnouncements();
  const focused = useIsFocused();
  useUndoKeys(focused);
  // A page's Back button lies over the tabs.
  useLayoutEffect(noteChangeUnderPress, [focused]);

  return (
    <MapFrame
      camera={camera}
      touches={touches}
      map={<DrawingMap />}
      topBar={<TopBar />}
      overMap={
        <>
          <MapGapNote camera={camera} />
          <OpenMapNotes />
          <HomeMapButtons />
        </>
      }
      aboveDock={<PointerButtons />}
      dock={<Dock />}
      footer={<BannerAd />}
    >
      <OpenPanel />
      <MemoSheet />
    </MapFrame>
  );
}
