import { Platform } from 'react-native';

export const FRAME_MS = 16;
export const STYLE_MS = 300;
/** From JavaScript to the UI thread. Views get there later, with a frame. */
const HOP_MS = 4;

const worldOf = (zoom) => 512 * 2 ** zoom;
const southOf = (lat) =>
  0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
const latOf = (south) =>
  (Math.asin(Math.tanh((0.5 - south) * 2 * Math.PI)) * 180) / Math.PI;

/**
 * What MapLibre's native view does with its camera and style. Each comment
 * names the code that it follows, in MapLibre React Native or MapLibre Native.
 */
export function createFakeMapView({ emit, size, cameraProps }) {
  const android = Platform.OS === 'android';
  let view = { lat: 0, lng: 0, zoom: 0 };
  let frame, mounted, removed, inWindow, styled, layered, drawing;
  let everStyled = false;
  let queued = 0;
  const jumps = { refused: 0, mostQueued: 0 };
  const after = (ms, run) => setTimeout(() => removed || run(), ms);

  function draw() {
    drawing ??= after(FRAME_MS, () => {
      drawing = undefined;
      if (frame && inWindow) emit('onWillStartRenderingFrame');
    });
  }

  // TransformState::constrain; CameraUpdateItem.m's _isCenterValid
  function move({ center: [lng, lat], zoom }) {
    if (!android && Math.abs(lng) > 180) ({ lat, lng } = view);
    const height = frame?.height ?? 64;
    zoom = Math.min(zoom, cameraProps().maxZoom ?? 22);
    zoom = Math.max(zoom, 0, Math.log2(height / 512));
    const half = height / 2 / worldOf(zoom);
    const south = Math.max(half, Math.min(1 - half, southOf(lat)));
    view = { lat: latOf(south), lng, zoom };
    draw();
  }

  // MLRNMapView.m's layoutSubviews, which UIKit calls only within a window
  function layOut() {
    if (!mounted || !(android || inWindow)) return;
    const first = !frame;
    frame = size();
    move({ center: [view.lng, view.lat], zoom: view.zoom });
    if (first && !android) move(cameraProps().initialViewState);
  }

  return {
    jumps,
    hasStyle: () => styled,
    hasLayers: () => styled && layered,
    // MLRNMapView.kt's queuedChildren
    hasMarkers: () => mounted && (everStyled || !android),
    remove: () => void (removed = true),
    project: ([lng, lat]) => ({
      x:
        frame.width / 2 +
        (((lng - view.lng + 540) % 360) / 360 - 0.5) * worldOf(view.zoom),
      y:
        frame.height / 2 +
        (southOf(lat) - southOf(view.lat)) * worldOf(view.zoom),
    }),

    /** React Native tells of a layout before the native view has it. */
    resize() {
      emit('onLayout');
      after(FRAME_MS, () => {
        mounted = true;
        layOut();
      });
    },
    setInWindow(value) {
      inWindow = value;
      layOut();
    },
    /** No network is here, so only a style given as JSON loads. */
    setStyle(style) {
      styled = false;
      after(STYLE_MS, () => {
        if (!style.startsWith('{')) return emit('onDidFailLoadingMap');
        // MLRNMapView.kt's addQueuedFeatures and setReactMapStyle
        if (android && !everStyled) move(cameraProps().initialViewState);
        layered = !(android && everStyled);
        styled = everStyled = true;
        emit('onDidFinishLoadingStyle');
        draw();
      });
    },
    // ReactTagResolver.kt and MLRNViewModuleUtils.m; handleImperativeStop
    async jump(stop) {
      jumps.mostQueued = Math.max(jumps.mostQueued, ++queued);
      await new Promise((resolve) => setTimeout(resolve, HOP_MS));
      queued -= 1;
      if (!mounted || removed) {
        jumps.refused += 1;
        throw new Error('The camera has no native view');
      }
      if (everStyled || !android) move(stop);
    },
  };
}
