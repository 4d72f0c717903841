import type { MapSpot } from '@route-distance/contract';
import type { StyleSpecification } from 'maplibre-gl';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { colors } from '../theme';
import { useCore } from '../wiring/core-services';
import { mapLoading, retryMap } from './map-loading';
import { withDeviceFonts } from './with-device-fonts';

const BLANK: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': colors.land },
    },
  ],
};

const onStyleFailed = () => mapLoading.setState({ styleFailed: true });
const onTileFailed = (at: MapSpot) => mapLoading.setState({ tileFailedAt: at });

/** The server's style, or a blank one to draw on while there is none. */
export function useMapStyle() {
  const { serverConfig } = useCore();
  const style = useStore(serverConfig, ({ config }) => config?.map.style);
  const failed = useStore(mapLoading, (state) => state.styleFailed);
  const attempt = useStore(mapLoading, (state) => state.attempt);
  useEffect(retryMap, [style]);
  const mapStyle = useMemo(() => {
    const shown =
      !style || failed ? BLANK : (style as string | StyleSpecification);
    return typeof shown === 'string' ? shown : withDeviceFonts(shown);
  }, [style, failed]);
  return { mapStyle, attempt, onStyleFailed, onTileFailed };
}
