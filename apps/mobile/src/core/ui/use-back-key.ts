import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` on Android's back button, in place of leaving the screen. */
export function useBackKey(onBack: () => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, focused]);
}
