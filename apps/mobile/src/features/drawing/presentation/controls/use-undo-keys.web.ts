import { useEffect } from 'react';
import { useDrawing } from '../drawing-context';

/** Ctrl or Command with Z undoes; with Shift and Z, or with Y, it redoes. */
export function useUndoKeys(enabled: boolean): void {
  const { undo, redo } = useDrawing();
  useEffect(() => {
    if (!enabled) return;
    const listen = (event: KeyboardEvent) => {
      const key = event.key.toLowerCase();
      const covered = document.querySelector('[role=dialog]');
      if (
        covered ||
        !(event.ctrlKey || event.metaKey) ||
        (key !== 'z' && key !== 'y')
      )
        return;
      event.preventDefault();
      if (key === 'z' && !event.shiftKey) undo();
      else redo();
    };
    window.addEventListener('keydown', listen);
    return () => window.removeEventListener('keydown', listen);
  }, [enabled, undo, redo]);
}
