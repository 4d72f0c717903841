import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { TouchReader } from './touch-reader';

export type WheelZoom = TouchReader['wheel'];

/** Phones have no wheel. */
export const useWheelZoom: (
  target: RefObject<View | null>,
  zoom: WheelZoom,
) => void = () => {};
