import { useIsFocused } from 'expo-router';
import {
  createContext,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { createFakeMapView } from './fake-map-view';

/** The maps that are mounted, oldest first. */
export const mountedMaps = new Set();
const OnMap = createContext(undefined);

function useLatest(value) {
  const latest = useRef(value);
  latest.current = value;
  return latest;
}

/** Stands in for MapLibre React Native, which ships no mock. */
export function Map(props) {
  const latest = useLatest(props);
  const [map] = useState(() => {
    const parts = new Set();
    const propsOf = (kind) =>
      [...parts].flatMap((part) =>
        part.kind === kind ? [part.props.current] : [],
      );
    const native = createFakeMapView({
      emit: (event) => latest.current[event]?.({ nativeEvent: null }),
      size: () => Dimensions.get('window'),
      cameraProps: () => propsOf('camera')[0],
    });
    return { parts, propsOf, native, style: () => latest.current.mapStyle };
  });
  const { native } = map;
  const { width, height } = useWindowDimensions();
  const focused = useIsFocused();
  const { mapStyle } = props;
  useLayoutEffect(() => {
    mountedMaps.add(map);
    return () => {
      mountedMaps.delete(map);
      map.native.remove();
    };
  }, [map]);
  useLayoutEffect(() => native.setInWindow(focused), [native, focused]);
  useLayoutEffect(() => native.resize(), [native, width, height]);
  useLayoutEffect(() => native.setStyle(mapStyle), [native, mapStyle]);
  return <OnMap value={map}>{props.children}</OnMap>;
}

function usePart(kind, given) {
  const { parts, native } = useContext(OnMap);
  const props = useLatest(given);
  useLayoutEffect(() => {
    const part = { kind, props };
    parts.add(part);
    return () => void parts.delete(part);
  }, [parts, kind, props]);
  return native;
}

export function Camera({ ref, ...props }) {
  const { jump } = usePart('camera', props);
  useImperativeHandle(ref, () => ({ setStop: jump }));
  return null;
}

export function GeoJSONSource(props) {
  usePart('source', props);
  return null;
}

export function Layer(props) {
  usePart('layer', props);
  return null;
}

export function Marker(props) {
  usePart('marker', props);
  return props.children;
}
