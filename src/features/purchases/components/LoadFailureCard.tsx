import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { getErrorCode } from '../../../core/errors';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme';

interface LoadFailureCardProps {
  error: unknown;
  onRetry: () => void;
}

/** The error state of one section. `ErrorState` is for a whole screen. */
export function LoadFailureCard({ error, onRetry }: LoadFailureCardProps): ReactElement {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  const message = t(`errors.${code}`);
  useAnnouncement(message);

  return (
    <Card style={styles.card}>
      <Icon
        name={code === 'STORE_UNREACHABLE' ? 'cloud-off-outline' : 'alert-circle-outline'}
        color="primary"
      />
      <AppText role="alert" align="center" style={styles.message}>
        {message}
      </AppText>
      <Button label={t('ui.retry')} isCompact onPress={onRetry} style={styles.retry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
  message: { maxWidth: 320 },
  retry: { minWidth: 132 },
});
