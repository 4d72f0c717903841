import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { TouchReader } from './touch-reader';

export type Target = RefObject<View | null>;
export type WheelZoom = TouchReader['wheel'];

// Phones have no wheel, and make nothing of a touch by themselves.
export const useWheelZoom: (target: Target, zoom: WheelZoom) => void = () => {};
export const useNoBrowserGestures: (target: Target) => void = () => {};
