import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsSection } from '../../../components/SettingsSection';
import { REMINDER_OFFSETS_MINUTES } from '../../../core/reminders/reminderPlan';
import { ReminderProblemBanner } from '../components/ReminderProblemBanner';
import { useReminderSetting } from '../hooks/useReminderSetting';

export function ReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { offsetMinutes, problem, formatOffset, selectOffset } = useReminderSetting();

  return (
    <SettingsPage title={t('settings.reminder.title')} intro={t('settings.reminder.intro')}>
      {problem && (
        <ReminderProblemBanner
          problem={problem}
          onRequestPermission={() => selectOffset(offsetMinutes)}
        />
      )}
      <SettingsSection footer={t('settings.reminder.footer')}>
        {[null, ...REMINDER_OFFSETS_MINUTES].map((minutes) => (
          <ChoiceRow
            key={minutes ?? 'off'}
            label={formatOffset(minutes)}
            isSelected={minutes === offsetMinutes}
            disabled={minutes !== null && problem === 'denied'}
            onPress={() => selectOffset(minutes)}
          />
        ))}
      </SettingsSection>
    </SettingsPage>
  );
}
