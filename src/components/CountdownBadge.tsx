import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEditWindow } from '../core/journal/entryLock';
import { formatHoursAndMinutes } from '../core/time/formatters';
import { useRemainingMinutes } from '../hooks/useTimeSelector';
import type { Entry } from '../models/Entry';
import { Badge } from './Badge';

interface CountdownBadgeProps {
  entry: Entry;
}

/** The time left to edit `entry`. */
export function CountdownBadge({ entry }: CountdownBadgeProps): ReactElement {
  const { t } = useTranslation();
  const remainingMinutes = useRemainingMinutes(getEditWindow(entry).endsAt);
  if (remainingMinutes === 0) {
    return <Badge tone="locked" icon="lock" label={t('journal.entry.locked')} />;
  }
  const time = formatHoursAndMinutes(remainingMinutes);
  return (
    <Badge
      tone="editable"
      icon="timer-sand-empty"
      label={t('journal.composer.locksIn', { time })}
    />
  );
}
