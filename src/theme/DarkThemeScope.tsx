import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { darkTheme } from './themes';

/** The `options` of a route that renders a `DarkThemeScope`. A native screen ignores `StatusBar`. */
export const DARK_MODAL_OPTIONS = {
  presentation: 'fullScreenModal',
  statusBarStyle: 'light',
} satisfies NativeStackNavigationOptions;

interface DarkThemeScopeProps {
  children: ReactNode;
}

/** Wraps a full screen that is dark in either appearance. */
export function DarkThemeScope({ children }: DarkThemeScopeProps): ReactElement {
  return (
    <PaperThemeProvider theme={darkTheme}>
      <StatusBar barStyle="light-content" />
      {children}
    </PaperThemeProvider>
  );
}
