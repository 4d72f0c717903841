import { useStore } from 'zustand';
import { CameraMap } from '@/core/map/camera-map';
import { colors } from '@/core/theme';
import { TABS } from '../../domain/draft';
import { useDrafts, useDrawing, useSession } from '../drawing-context';
import { collect, inactiveFeatures, spot } from './features';
import { dotStyles, ROUTE_LAYERS } from './layers';
import { useCollection, useRouteSources } from './use-route-sources';

/** The map with all three routes on it. */
export function RoutesOnMap() {
  const { camera, live, marks, roads } = useDrawing();
  const { activeTab, tabs } = useDrafts((state) => state);
  const lifted = useStore(live.state, (state) => state.lifted);
  const waiting = useStore(roads[activeTab]!.state, (queue) => queue.waiting);
  const highlight = useSession((state) => state.highlight);
  // The marks thin out when a zoom has ended.
  useStore(camera.state, (state) => state.settledZoom);

  const color = colors.routes[activeTab];
  const others = TABS.filter((tab) => tab !== activeTab);
  const sources = {
    'route-others': useCollection(
      [activeTab, ...others.map((tab) => tabs[tab]!.draft.segments)],
      () =>
        collect(
          others.flatMap((tab) =>
            inactiveFeatures(tabs[tab]!.draft, colors.routes[tab]),
          ),
        ),
    ),
    ...useRouteSources(marks(), { color, editable: true, lifted }),
    'route-spots': useCollection([highlight, ...waiting], () =>
      collect([
        ...waiting.map((point) => spot(point, dotStyles(color).waiting)),
        ...(highlight ? [spot(highlight, dotStyles(color).highlight)] : []),
      ]),
    ),
  };
  return <CameraMap camera={camera} sources={sources} layers={ROUTE_LAYERS} />;
}
