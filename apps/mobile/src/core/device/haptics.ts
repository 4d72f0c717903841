import { selectionAsync } from 'expo-haptics';

/** A light tick. A device that cannot give one just stays still. */
export function tick(): void {
  selectionAsync().catch(() => {});
}
