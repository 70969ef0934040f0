import type { TFunction } from 'i18next';

/** "2 hours" for whole hours, and otherwise "30 minutes". */
export function formatDuration(minuteCount: number, t: TFunction): string {
  return minuteCount % 60 === 0
    ? t('settings.duration.hours', { count: minuteCount / 60 })
    : t('settings.duration.minutes', { count: minuteCount });
}
