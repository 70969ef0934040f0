import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { Appearance } from '../../../models/Settings';
import { darkColors, gradients, lightColors } from '../../../theme';

const WIDTH = 84;
const HEIGHT = 152;

function renderTodayScreen(colors: typeof lightColors): ReactElement {
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
      <Rect x={9} y={13} width={26} height={5} rx={2.5} fill={colors.onSurface} />
      <G fill="none" strokeWidth={4} strokeLinecap="round">
        <Circle cx={42} cy={47} r={18} stroke={colors.surfaceVariant} />
        <Path d="M42 29a18 18 0 1 1-15.6 9" stroke={gradients.open[1]} />
      </G>
      <Rect
        x={9}
        y={77}
        width={66}
        height={36}
        rx={7}
        fill={colors.surface}
        stroke={colors.outlineVariant}
      />
      <Path
        d="M17 87h50M17 95h50M17 103h30"
        stroke={colors.outline}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect x={9} y={128} width={66} height={13} rx={6.5} fill={colors.primary} />
    </>
  );
}

interface AppearancePreviewProps {
  appearance: Appearance;
}

/** A miniature of Today. For 'system', its lower right half is dark. */
export function AppearancePreview({ appearance }: AppearancePreviewProps): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      {renderTodayScreen(appearance === 'dark' ? darkColors : lightColors)}
      {appearance === 'system' && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Path d={`M${WIDTH} 0V${HEIGHT}H0Z`} />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">{renderTodayScreen(darkColors)}</G>
        </>
      )}
    </Svg>
  );
}
