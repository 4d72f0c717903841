import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibility(words);
}
