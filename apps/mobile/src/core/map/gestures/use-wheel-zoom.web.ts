import { useEffect } from 'react';
import type { Target, WheelZoom } from './use-wheel-zoom';

const PIXELS_PER_LEVEL = 200;
/** Browsers report a trackpad's pinch as small wheel steps with Ctrl. */
const PINCH_PIXELS_PER_LEVEL = 100 * Math.LN2;
/** A step this large is a wheel's notch, which would jerk unless eased. */
const NOTCH_PIXELS = 50;

export function useWheelZoom(target: Target, zoom: WheelZoom): void {
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const listen = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const perLevel = event.ctrlKey
        ? PINCH_PIXELS_PER_LEVEL
        : PIXELS_PER_LEVEL;
      zoom(
        -event.deltaY / perLevel,
        { x: event.clientX - left, y: event.clientY - top },
        { eased: Math.abs(event.deltaY) >= NOTCH_PIXELS },
      );
    };
    element.addEventListener('wheel', listen, { passive: false });
    return () => element.removeEventListener('wheel', listen);
  }, [target, zoom]);
}
