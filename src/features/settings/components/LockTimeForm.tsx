import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { LockTimeSettings } from '../../../models/Settings';
import { spacing } from '../../../theme';
import { useLockTimeFormatter } from '../hooks/useLockTimeFormatter';
import { LockTimeField } from './LockTimeField';

interface LockTimeFormProps {
  settings: LockTimeSettings;
}

export function LockTimeForm({ settings }: LockTimeFormProps): ReactElement {
  const { lockTimeMinutes, pendingLockTimeMinutes } = settings;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockTime } = useServices();
  const { showError } = useToast();
  const formatLockTime = useLockTimeFormatter();
  const savedMinutes = pendingLockTimeMinutes ?? lockTimeMinutes;
  const [minutes, setMinutes] = useState(savedMinutes);
  const change = useMutation({ mutationFn: lockTime.changeLockTime, onError: showError });

  function saveLockTime(newMinutes: number): void {
    change.mutate(newMinutes, { onSuccess: () => navigation.goBack() });
  }

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <AppText variant="quote" align="center" style={styles.summary}>
          {t(`settings.lockTime.${minutes === lockTimeMinutes ? 'current' : 'pending'}`, {
            time: formatLockTime(minutes),
          })}
        </AppText>
        <LockTimeField value={minutes} onChange={setMinutes} />
      </View>
      <Button
        label={t('settings.lockTime.save')}
        disabled={minutes === savedMinutes}
        isBusy={change.isPending}
        onPress={() => saveLockTime(minutes)}
      />
      {pendingLockTimeMinutes !== null && (
        <Button
          variant="text"
          label={t('settings.lockTime.cancelChange', { time: formatLockTime(lockTimeMinutes) })}
          disabled={change.isPending}
          onPress={() => saveLockTime(lockTimeMinutes)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.xs },
  field: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  summary: { minHeight: 64, maxWidth: 260, alignSelf: 'center', marginBottom: spacing.sm },
});
