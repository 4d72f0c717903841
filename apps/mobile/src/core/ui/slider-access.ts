import { Platform, type AccessibilityActionEvent } from 'react-native';

/** React Native gives `role: 'slider'` no trait that VoiceOver can adjust. */
const ROLE =
  Platform.OS === 'web'
    ? ({ role: 'slider' } as const)
    : ({ accessibilityRole: 'adjustable' } as const);
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -Infinity,
  End: Infinity,
};

interface Slider {
  label: string;
  /** From 0 to `most`. */
  value: number;
  most: number;
  text: string;
  /** One step either way, or infinitely many to reach an end. */
  onStep(steps: number): void;
}

/** The props that make a view a slider for keys and screen readers. */
export function sliderAccess({ label, value, most, text, onStep }: Slider) {
  return {
    accessible: true,
    ...ROLE,
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': most,
    'aria-valuenow': value,
    'aria-valuetext': text,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown: ({ key }: { key: string }) =>
      KEY_STEPS[key] && onStep(KEY_STEPS[key]),
  } as const;
}
