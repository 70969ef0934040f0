import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../../core/reminders/formatDuration';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** Why reminders cannot be delivered. */
export type ReminderProblem = 'denied' | 'undetermined' | 'failed';

interface ReminderSetting {
  offsetMinutes: number | null;
  problem: ReminderProblem | null;
  formatOffset: (offsetMinutes: number | null) => string;
  selectOffset: (offsetMinutes: number | null) => void;
}

export function useReminderSetting(): ReminderSetting {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { showError } = useToast();
  const offsetMinutes = useDeviceSetting('reminderOffsetMin');
  const permission = useObservable(reminders.permission);
  const hasFailed = useObservable(reminders.hasFailed);

  function getProblem(): ReminderProblem | null {
    if (permission === 'denied') return 'denied';
    if (hasFailed) return 'failed';
    // A backup restored on a new device brings the setting, but not the permission.
    return offsetMinutes !== null && permission === 'undetermined' ? 'undetermined' : null;
  }

  return {
    offsetMinutes,
    problem: getProblem(),
    formatOffset: (minutes) =>
      minutes === null
        ? t('settings.reminder.off')
        : t('settings.reminder.offset', { duration: formatDuration(minutes, t) }),
    selectOffset(minutes) {
      if (minutes === null) reminders.disableReminders();
      else reminders.enableReminders(minutes).catch(showError);
    },
  };
}
