import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance as SystemAppearance, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Appearance } from '../models/Settings';
import { darkTheme, lightTheme } from './themes';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  rippleEffectEnabled: false,
  icon: ({ name, size, color }) => (
    <MaterialDesignIcons name={name as IconName} size={size} color={color} aria-hidden />
  ),
};

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  // The keyboard, the pickers and the share sheet follow the window's scheme, not the theme.
  useEffect(() => {
    SystemAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
