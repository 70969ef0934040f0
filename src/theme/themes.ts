import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type ColorRole, darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

function createTheme(baseTheme: MD3Theme, colors: Record<ColorRole, string>): MD3Theme {
  const { surface, onSurface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.sans } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: onSurface,
      // Material tints raised surfaces with its own primary color.
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
