import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Badge } from '../../../components/Badge';
import { getEditWindow } from '../../../core/journal/entryLock';
import { formatHoursAndMinutes } from '../../../core/time/formatters';
import { getLocalDayKey, getRemainingMinutes } from '../../../core/time/wallClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useEntryState, useTimeSelector } from '../../../hooks/useTimeSelector';
import { useToday } from '../../../hooks/useToday';
import type { Entry } from '../../../models/Entry';

/** The props of the badge that shows the lock state of `entry`. */
export function useLockBadge(entry: Entry, lockedLabel?: string): ComponentProps<typeof Badge> {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { dayKey, timeZone } = useToday();
  const state = useEntryState(entry);
  // Constant unless the entry is unlocked, so that other rows do not re-render every minute.
  const unlockedMinutes = useTimeSelector((now) =>
    state === 'unlocked' ? getRemainingMinutes(getEditWindow(entry).endsAt, now) : 0,
  );

  if (state === 'locked') {
    return { tone: 'locked', icon: 'lock', label: lockedLabel ?? t('journal.entry.locked') };
  }
  if (state === 'unlocked') {
    const time = formatHoursAndMinutes(unlockedMinutes);
    const label = t('journal.entry.unlockedFor', { time });
    return { tone: 'editable', icon: 'lock-open-variant-outline', label };
  }
  // After travel, lockAt can fall on the next local date. A lock at midnight belongs to today.
  const locksTomorrow = getLocalDayKey(entry.lockAt - 1, timeZone) > dayKey;
  const label = t(
    locksTomorrow ? 'journal.entry.editableUntilTomorrow' : 'journal.entry.editableUntil',
    { time: formatTime(entry.lockAt) },
  );
  return { tone: 'editable', icon: 'pencil-outline', label };
}
