import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Calls `onBack` on Escape, at key-up as dialogs do. */
export function useBackKey(onBack: () => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const listen = ({ key }: KeyboardEvent) => key === 'Escape' && onBack();
    window.addEventListener('keyup', listen);
    return () => window.removeEventListener('keyup', listen);
  }, [onBack, focused]);
}
