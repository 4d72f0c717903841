import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, radius, tintOf } from '@/core/theme';
import type { GestureDrawing } from './gesture-drawings';

const SIZE = { width: 88, height: 56 };
const BLUE = colors.routes[0];

export function GesturePicture({ drawing }: { drawing: GestureDrawing }) {
  const { route, old, added, points, fingers, crosshair, deletes } = drawing;
  const fingerColor = deletes ? colors.errorText : colors.primaryText;
  return (
    <Svg aria-hidden {...SIZE}>
      <Rect {...SIZE} rx={radius.card} fill={colors.land} />
      <G
        fill="none"
        stroke={BLUE}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {old && <Path d={old} strokeOpacity={0.25} />}
        {route && <Path d={route} />}
        {added && <Path d={added} strokeDasharray="3 6" />}
        {crosshair && (
          <Path
            d={`M${crosshair.join(' ')}m-12 0h8m8 0h8m-12-12v8m0 8v8`}
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
      </G>
      {points?.map(([cx, cy], i) => (
        <Circle
          key={i}
          {...{ cx, cy }}
          r={3.5}
          fill={colors.page}
          stroke={BLUE}
          strokeWidth={2}
        />
      ))}
      {fingers?.map(([cx, cy], i) => (
        <Circle
          key={i}
          {...{ cx, cy }}
          r={10}
          fill={tintOf(fingerColor)}
          stroke={fingerColor}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
