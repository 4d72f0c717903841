import type { StyleSpecification } from 'maplibre-gl';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { colors } from '../theme';
import { useCore } from '../wiring/core-services';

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

/** The server's style, or a blank one to draw on while there is none. */
export function useMapStyle() {
  const { serverConfig, connection } = useCore();
  const style = useStore(serverConfig, ({ config }) => config?.map.style);
  const [failed, setFailed] = useState(false);
  useEffect(
    () => connection.subscribe(({ offline }) => offline || setFailed(false)),
    [connection],
  );
  return {
    mapStyle: !style || failed ? BLANK : (style as string | StyleSpecification),
    onStyleFailed: useCallback(() => setFailed(true), []),
  };
}
