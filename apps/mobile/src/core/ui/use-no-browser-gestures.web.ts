import { useEffect } from 'react';
import type { UseNoBrowserGestures } from './use-no-browser-gestures';

/**
 * For anything that is dragged. A browser would follow a tap with a click on
 * what it opened, and after a quick drag would swallow the next tap on any button.
 */
export const useNoBrowserGestures: UseNoBrowserGestures = (target, options) => {
  const sideways = options?.sideways;
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const listening = new AbortController();
    const how = { passive: false, signal: listening.signal };
    let from = { x: 0, y: 0 };
    function listen(event: TouchEvent) {
      const { clientX: x, clientY: y } = event.changedTouches[0]!;
      if (event.type === 'touchstart') from = { x, y };
      const isOurs = !sideways || Math.abs(x - from.x) > Math.abs(y - from.y);
      if (isOurs && event.cancelable) event.preventDefault();
    }
    element.addEventListener('touchstart', listen, how);
    if (sideways) element.addEventListener('touchmove', listen, how);
    return () => listening.abort();
  }, [target, sideways]);
};
