import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import type { KeyValueStore } from '../core/platform/KeyValueStore';
import { readDeviceSettings } from '../core/settings/settingsService';
import { createDeviceStore } from '../core/storage/deviceStore';
import { ThemeProvider } from '../theme';

interface StartupScreenProps {
  keyValueStore: KeyValueStore;
  /** Null while the journal is opening. */
  error: unknown;
  onRetry(): void;
}

export function StartupScreen({ keyValueStore, error, onRetry }: StartupScreenProps): ReactElement {
  const { t } = useTranslation();
  const { appearance } = readDeviceSettings(createDeviceStore(keyValueStore));
  return (
    <ThemeProvider appearance={appearance}>
      <Screen>
        {error !== null && (
          <ErrorState title={t('journal.startup.failed')} error={error} onRetry={onRetry} />
        )}
      </Screen>
    </ThemeProvider>
  );
}
