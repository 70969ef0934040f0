import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { archiveRoutes } from '../features/archive/routes';
import { composerRoutes } from '../features/composer/routes';
import { entriesRoutes } from '../features/entries/routes';
import { historyRoutes } from '../features/history/routes';
import { locationRoutes } from '../features/location/routes';
import { onboardingRoutes } from '../features/onboarding/routes';
import { photoRoutes } from '../features/photo/routes';
import { purchasesRoutes } from '../features/purchases/routes';
import { searchRoutes } from '../features/search/routes';
import { settingsRoutes } from '../features/settings/routes';
import { shareCardRoutes } from '../features/shareCard/routes';
import { squopeRoutes } from '../features/squope/routes';
import { syncRoutes } from '../features/sync/routes';
import { todayRoutes } from '../features/today/routes';
import { voiceRoutes } from '../features/voice/routes';
import { useDeviceSetting } from '../hooks/useDeviceSetting';
import { useObservableSelector } from '../hooks/useObservable';
import { useServices } from '../hooks/useServices';
import { useAppTheme, useNavigationTheme } from '../theme';
import { EscapableScreen } from './EscapableScreen';

function useHasCompletedOnboarding(): boolean {
  return useDeviceSetting('hasCompletedOnboarding');
}

function useNeedsOnboarding(): boolean {
  return !useHasCompletedOnboarding();
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ options, navigation, children }) =>
    // A sheet takes its content's height, and UIKit gives it the escape gesture.
    options.presentation === 'formSheet' ? (
      children
    ) : (
      <EscapableScreen onEscape={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </EscapableScreen>
    ),
  groups: {
    FirstLaunch: { if: useNeedsOnboarding, screens: onboardingRoutes },
    Journal: {
      if: useHasCompletedOnboarding,
      screens: {
        // The first route is the initial one.
        ...todayRoutes,
        ...archiveRoutes,
        ...composerRoutes,
        ...entriesRoutes,
        ...historyRoutes,
        ...locationRoutes,
        ...photoRoutes,
        ...purchasesRoutes,
        ...searchRoutes,
        ...settingsRoutes,
        ...shareCardRoutes,
        ...squopeRoutes,
        ...syncRoutes,
        ...voiceRoutes,
      },
    },
  },
}).with(function RootStackNavigator({ Navigator }) {
  const isLocked = useObservableSelector(useServices().appLock, (state) => state.isLocked);
  const { dark } = useAppTheme();
  // The screen beneath the dark gate still owns the status bar.
  return <Navigator screenOptions={{ statusBarStyle: dark || isLocked ? 'light' : 'dark' }} />;
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  return <Navigation theme={useNavigationTheme()} documentTitle={{ enabled: false }} />;
}
