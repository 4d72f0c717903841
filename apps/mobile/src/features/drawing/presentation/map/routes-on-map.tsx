import { useState } from 'react';
import { useStore } from 'zustand';
import { CameraMap } from '@/core/map/camera-map';
import { colors } from '@/core/theme';
import { TABS } from '../../domain/draft';
import { endSpot, pathsBetween, vertexSpot } from '../../domain/line/line-spot';
import { THUMBS } from '../../domain/trim';
import {
  useDrafts,
  useDrawing,
  useIsSheetOpen,
  useLive,
  useTools,
  useWaitingTaps,
} from '../drawing-context';
import { useMemoMarkers } from '../memos/memo-markers';
import { inactiveFeatures, lineFeatures, pointFeature } from './features';
import { dotStyles, ROUTE_LAYERS } from './layers';
import { createRouteSources, createSource } from './route-sources';

/** The map with all three routes on it. */
export function RoutesOnMap() {
  const { camera, marks } = useDrawing();
  const { activeTab, tabs } = useDrafts((state) => state);
  const color = colors.routes[activeTab];
  const others = TABS.filter((tab) => tab !== activeTab);
  const [ofOthers] = useState(createSource);
  const [ofRoute] = useState(createRouteSources);
  const sources = {
    'route-others': ofOthers(
      [activeTab, ...others.map((tab) => tabs[tab]!.draft.segments)],
      () =>
        others.flatMap((tab) =>
          inactiveFeatures(tabs[tab]!.draft, colors.routes[tab]),
        ),
    ),
    ...ofRoute(useStore(camera.state, marks), {
      color,
      editable: !useIsSheetOpen(),
      lifted: useLive(({ lifted }) => lifted),
    }),
    'route-spots': useSpotSource(color),
  };
  return (
    <CameraMap
      camera={camera}
      sources={sources}
      layers={ROUTE_LAYERS}
      markers={useMemoMarkers(tabs[activeTab]!.draft, camera)}
    />
  );
}

/** What a sheet marks or dims, and the taps that wait for a road. */
function useSpotSource(color: string) {
  const { trim, line } = useDrawing();
  const waiting = useWaitingTaps();
  const highlight = useTools((state) => state.highlight);
  const range = useStore(trim.state, (state) => state.range);
  const [source] = useState(createSource);
  return source([highlight, range, ...waiting], () => {
    const styles = dotStyles(color);
    const [from, to] = range ? THUMBS.map(trim.spotOf) : [];
    const outside =
      from && to
        ? [
            ...pathsBetween(line(), vertexSpot(line(), 0), from),
            ...pathsBetween(line(), to, endSpot(line())),
          ]
        : [];
    return [
      ...outside.flatMap((path) => lineFeatures(path, {})),
      ...waiting.map((point) => pointFeature(point, styles.waiting)),
      ...[highlight, from?.point, to?.point].flatMap((point) =>
        point ? [pointFeature(point, styles.highlight)] : [],
      ),
    ];
  });
}
