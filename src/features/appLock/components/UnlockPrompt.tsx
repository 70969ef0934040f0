import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Ring } from '../../../components/Ring';
import { Screen } from '../../../components/Screen';
import type { ErrorCode } from '../../../core/errors';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { useBiometry } from '../hooks/useBiometry';
import { DuskBackdrop } from './DuskBackdrop';

interface UnlockPromptProps {
  errorCode: ErrorCode | null;
}

export function UnlockPrompt({ errorCode }: UnlockPromptProps): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const biometry = useBiometry();
  const errorText = errorCode && t(`errors.${errorCode}`);
  useAnnouncement(errorText);

  return (
    <Screen
      backdrop={<DuskBackdrop />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('settings.appLock.unlock')}
          icon={biometry.icon}
          onPress={appLock.unlockApp}
        />
      }
    >
      <Ring progress={1} tone="closed" size={164}>
        <Icon name="lock-outline" size={48} color="secondary" />
      </Ring>
      <AppText variant="title" role="heading" style={styles.title}>
        {t('settings.appName')}
      </AppText>
      <AppText role={errorCode ? 'alert' : undefined} color="secondary" align="center">
        {errorText ?? t('settings.appLock.locked')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.xxl },
});
