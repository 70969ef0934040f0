import type { i18n } from 'i18next';
import { Provider as JotaiProvider } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { NativeViews } from '../components/nativeViews/NativeViews';
import { NativeViewsContext } from '../hooks/useNativeViews';

interface RootProvidersProps {
  translator: i18n;
  views: NativeViews;
  children: ReactNode;
}

/** The providers that do not need the journal to be open. */
export function RootProviders({ translator, views, children }: RootProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <JotaiProvider>
            <I18nextProvider i18n={translator}>
              <NativeViewsContext value={views}>{children}</NativeViewsContext>
            </I18nextProvider>
          </JotaiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
