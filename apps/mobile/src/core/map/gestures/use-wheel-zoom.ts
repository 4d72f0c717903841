import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { TouchReader } from './touch-reader';

export type Target = RefObject<View | null>;
export type WheelZoom = TouchReader['wheel'];

// Phones have no wheel.
export const useWheelZoom: (target: Target, zoom: WheelZoom) => void = () => {};
