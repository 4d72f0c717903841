import { useEffect } from 'react';

/** Calls `onBack` on Escape, at key-up as dialogs do. */
export function useBackKey(onBack: () => void): void {
  useEffect(() => {
    const listen = ({ key }: KeyboardEvent) => key === 'Escape' && onBack();
    window.addEventListener('keyup', listen);
    return () => window.removeEventListener('keyup', listen);
  }, [onBack]);
}
