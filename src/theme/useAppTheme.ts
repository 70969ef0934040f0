import { useTheme } from 'react-native-paper';

import type { ColorRole } from './colors';

interface AppTheme {
  dark: boolean;
  colors: Record<ColorRole, string>;
}

/** The Paper theme, narrowed to the color roles that the app defines. */
export function useAppTheme(): AppTheme {
  return useTheme();
}
