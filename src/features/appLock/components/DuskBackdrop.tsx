import type { ReactElement } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { gradients } from '../../../theme';

const [SKY_TOP, SKY_MIDDLE, SKY_BOTTOM] = gradients.night;

/** In a 100 by 100 view box. Gradients that fade to transparent stand in for a blur filter. */
const GLOWS = [
  { id: 'duskViolet', color: gradients.closed[1], opacity: 0.45, cx: 12, cy: 30, rx: 75, ry: 32 },
  { id: 'duskRose', color: SKY_BOTTOM, opacity: 0.9, cx: 5, cy: 88, rx: 90, ry: 28 },
  { id: 'duskEmber', color: gradients.open[1], opacity: 0.6, cx: 85, cy: 84, rx: 70, ry: 20 },
  { id: 'duskGround', color: SKY_TOP, opacity: 1, cx: 50, cy: 104, rx: 130, ry: 26 },
];

export function DuskBackdrop(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden>
      <Defs>
        <LinearGradient id="duskSky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SKY_TOP} />
          <Stop offset="0.65" stopColor={SKY_MIDDLE} />
        </LinearGradient>
        {GLOWS.map(({ id, color, opacity }) => (
          <RadialGradient key={id} id={id}>
            <Stop offset="0" stopColor={color} stopOpacity={opacity} />
            <Stop offset="0.35" stopColor={color} stopOpacity={opacity * 0.7} />
            <Stop offset="0.7" stopColor={color} stopOpacity={opacity * 0.2} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width="100" height="100" fill="url(#duskSky)" />
      {GLOWS.map(({ id, cx, cy, rx, ry }) => (
        <Ellipse key={id} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${id})`} />
      ))}
    </Svg>
  );
}
