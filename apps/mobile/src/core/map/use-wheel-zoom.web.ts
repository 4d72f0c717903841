import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { WheelZoom } from './use-wheel-zoom';

const PIXELS_PER_LEVEL = 300;
/** Browsers report a trackpad's pinch as small wheel steps with Ctrl. */
const PINCH_PIXELS_PER_LEVEL = 100;

export function useWheelZoom(
  target: RefObject<View | null>,
  zoom: WheelZoom,
): void {
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const listen = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const perLevel = event.ctrlKey
        ? PINCH_PIXELS_PER_LEVEL
        : PIXELS_PER_LEVEL;
      zoom(-event.deltaY / perLevel, {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', listen, { passive: false });
    return () => element.removeEventListener('wheel', listen);
  }, [target, zoom]);
}
