import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { darkTheme } from './themes';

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
