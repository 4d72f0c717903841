import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { MapChips } from '@/core/map/map-chips';
import { MapFrame } from '@/core/map/map-frame';
import { strings } from '@/core/strings';
import { Chip } from '@/core/ui/icon-button';
import { LocateIcon } from '@/core/ui/icons';
import { useIsPremium } from '@/features/account';
import {
  DrawingMap,
  EditAnnouncer,
  EditChips,
  MemoSheet,
  OpenMapNotes,
  PointerButtons,
  useDrawing,
  useUndoKeys,
} from '@/features/drawing';
import { BannerAd } from '@/features/premium';
import { spotInLink } from '../domain/link-spot';
import { Dock } from './dock';
import { PANELS, type Panel } from './panels';
import { TopBar } from './top-bar';
import { useViews } from './views-context';

export function HomeScreen() {
  const { camera, gate } = useDrawing();
  const views = useViews();
  const premium = useIsPremium();
  const [panel, setPanel] = useState<Panel>();
  const close = useCallback(() => setPanel(undefined), []);
  const OpenPanel = panel && PANELS[panel];

  const { lat, lng, zoom } = useLocalSearchParams();
  useLayoutEffect(
    () => views.open(spotInLink({ lat, lng, zoom })),
    [views, lat, lng, zoom],
  );
  useUndoKeys(useIsFocused() && !panel);
  useEffect(() => {
    gate.mayFollowRoads = () => {
      if (!premium) setPanel('upsell');
      return premium;
    };
  }, [gate, premium]);

  return (
    <MapFrame
      camera={camera}
      map={<DrawingMap />}
      topBar={<TopBar />}
      overMap={
        <>
          <OpenMapNotes />
          <MapChips
            camera={camera}
            left={<EditChips onMenu={() => setPanel('routeMenu')} />}
            middle={<PointerButtons />}
            right={
              <Chip
                icon={LocateIcon}
                label={strings.home.locate}
                onPress={views.locate}
              />
            }
          />
        </>
      }
      dock={<Dock onOpen={setPanel} />}
      footer={<BannerAd />}
    >
      <EditAnnouncer />
      {OpenPanel && <OpenPanel onClose={close} />}
      <MemoSheet />
    </MapFrame>
  );
}
