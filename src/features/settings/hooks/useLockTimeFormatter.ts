import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';

/** Formats a lock time for use in a sentence. 0 is the end of the day, not 12:00 am. */
export function useLockTimeFormatter(): (lockTimeMinutes: number) => string {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  return (lockTimeMinutes) =>
    lockTimeMinutes === 0 ? t('settings.lockTime.midnight') : formatMinuteOfDay(lockTimeMinutes);
}
