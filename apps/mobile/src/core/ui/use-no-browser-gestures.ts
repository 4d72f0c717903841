import type { RefObject } from 'react';
import type { View } from 'react-native';

export type UseNoBrowserGestures = (
  target: RefObject<View | null>,
  /** Takes only drags to the side, so that others still scroll. */
  options?: { sideways: boolean },
) => void;

/** A phone makes nothing of a touch by itself. */
export const useNoBrowserGestures: UseNoBrowserGestures = () => {};
