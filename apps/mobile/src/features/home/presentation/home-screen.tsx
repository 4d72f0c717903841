import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import { MapFrame } from '@/core/map/map-frame';
import {
  DrawingMap,
  MemoSheet,
  OpenMapNotes,
  PointerButtons,
  useDrawing,
  useEditAnnouncements,
} from '@/features/drawing';
import { BannerAd } from '@/features/premium';
import { spotInLink } from '../domain/link-spot';
import { Dock } from './dock';
import { HomeMapButtons } from './home-map-buttons';
import { OpenPanel } from './panels';
import { TopBar } from './top-bar';
import { useViews } from './views-context';

export function HomeScreen() {
  const { camera, touches } = useDrawing();
  const views = useViews();

  const { lat, lng, zoom } = useLocalSearchParams();
  useLayoutEffect(
    () => views.open(spotInLink({ lat, lng, zoom })),
    [views, lat, lng, zoom],
  );
  useEditAnnouncements();

  return (
    <MapFrame
      camera={camera}
      touches={touches}
      map={<DrawingMap />}
      topBar={<TopBar />}
      overMap={
        <>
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
