import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { useReminderSetting } from '../hooks/useReminderSetting';

export function ReminderSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offsetMinutes, problem, formatOffset } = useReminderSetting();
  const needsAttention = offsetMinutes !== null && problem !== null;

  return (
    <SettingsRow
      icon="bell-outline"
      label={t('settings.reminder.title')}
      value={needsAttention ? t('settings.reminder.needsAttention') : formatOffset(offsetMinutes)}
      onPress={() => navigation.navigate('Reminder')}
    />
  );
}
