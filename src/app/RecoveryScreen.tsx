import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        kind="error"
        title={t('journal.startup.crashed')}
        message={t('journal.startup.crashedMessage')}
        action={{ label: t('journal.startup.reopen'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
