import { View } from 'react-native';
import type { ScreenPoint } from '@/core/map/viewport';
import { tintOf } from '@/core/theme';

interface RingProps {
  at: ScreenPoint;
  radiusPt: number;
  color: string;
  fill?: string;
}

/** A circle over the map. It is only ever shifted, never painted again. */
export function Ring({ at, radiusPt, color, fill = tintOf(color) }: RingProps) {
  return (
    <View
      style={{
        position: 'absolute',
        left: -radiusPt,
        top: -radiusPt,
        width: 2 * radiusPt,
        height: 2 * radiusPt,
        borderRadius: radiusPt,
        borderWidth: 3,
        borderColor: color,
        backgroundColor: fill,
        transform: [{ translateX: at.x }, { translateY: at.y }],
      }}
    />
  );
}
