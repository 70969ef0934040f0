import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../core/errors';
import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      kind="error"
      title={title ?? t('ui.errorTitle')}
      message={t(`errors.${getErrorCode(error)}`)}
      action={{ label: t('ui.retry'), onPress: onRetry }}
    />
  );
}
