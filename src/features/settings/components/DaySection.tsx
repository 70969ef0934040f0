import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { useLockTimeQuery } from '../../../hooks/journalQueries';
import { ReminderSettingsRow } from '../../reminders/components/ReminderSettingsRow';
import { useLockTimeFormatter } from '../hooks/useLockTimeFormatter';

export function DaySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatLockTime = useLockTimeFormatter();
  const { data: settings, isError } = useLockTimeQuery();
  const pendingMinutes = settings?.pendingLockTimeMinutes ?? null;

  function getLockTimeValue(): string | undefined {
    if (!settings) return isError ? t('settings.lockTime.unavailable') : undefined;
    if (settings.lockTimeMinutes === 0) return t('settings.lockTime.midnightValue');
    return formatLockTime(settings.lockTimeMinutes);
  }

  return (
    <SettingsSection
      title={t('settings.sections.day')}
      footer={
        pendingMinutes === null
          ? undefined
          : t('settings.lockTime.pending', { time: formatLockTime(pendingMinutes) })
      }
    >
      <SettingsRow
        icon="lock-clock"
        label={t('settings.lockTime.title')}
        value={getLockTimeValue()}
        onPress={() => navigation.navigate('LockTime')}
      />
      <ReminderSettingsRow />
    </SettingsSection>
  );
}
