import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ScreenPoint } from './viewport';

export type WheelZoom = (levels: number, at: ScreenPoint) => void;

/** Phones have no wheel. */
export const useWheelZoom: (
  target: RefObject<View | null>,
  zoom: WheelZoom,
) => void = () => {};
