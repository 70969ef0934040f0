import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastHost } from '../components/ToastHost';
import type { Services } from '../core/services';
import { AppLockGate } from '../features/appLock/components/AppLockGate';
import { FormattersContext } from '../hooks/useFormatters';
import { useObservableSelector } from '../hooks/useObservable';
import { ServicesContext } from '../hooks/useServices';
import { RootNavigator } from '../navigation/RootNavigator';
import { ThemeProvider } from '../theme';
import { RecoveryScreen } from './RecoveryScreen';
import { useJournalQueryClient } from './useJournalQueryClient';
import { useRegionalFormatters } from './useRegionalFormatters';

interface JournalRootProps {
  services: Services;
}

/** The app once the journal is open. */
export function JournalRoot({ services }: JournalRootProps): ReactElement {
  const queryClient = useJournalQueryClient(services.database);
  const formatters = useRegionalFormatters(services);
  const appearance = useObservableSelector(services.settings, (settings) => settings.appearance);

  return (
    <ServicesContext value={services}>
      <FormattersContext value={formatters}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider appearance={appearance}>
            <AppLockGate>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </AppLockGate>
          </ThemeProvider>
        </QueryClientProvider>
      </FormattersContext>
    </ServicesContext>
  );
}
