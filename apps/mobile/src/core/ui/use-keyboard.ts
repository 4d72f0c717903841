import { useEffect, useLayoutEffect, useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';

/** For a new panel, which would open behind a keyboard that is already up. */
export function useKeyboardPutAway(): void {
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
}

/** How much of the screen's foot the keyboard hides. In a browser, 0. */
export function useKeyboardPt(): number {
  const [keyboardPt, setKeyboardPt] = useState(0);
  useEffect(() => {
    const listeners = [
      // Android's `height` leaves out the navigation bar below the keys.
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setKeyboardPt(Dimensions.get('screen').height - endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardPt(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return keyboardPt;
}
