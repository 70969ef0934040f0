import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { Entry } from '../../../models/Entry';
import { useLockBadge } from '../hooks/useLockBadge';

interface EntryTitleProps {
  entry: Entry;
}

export function EntryTitle({ entry }: EntryTitleProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatEntryTime } = useFormatters();
  const isThisYear = entry.dayKey.slice(0, 4) === useToday().dayKey.slice(0, 4);
  // An imported entry never had a lock time.
  const lockedLabel =
    entry.source === 'dayOne'
      ? undefined
      : t('journal.entry.lockedAt', { time: formatEntryTime(entry, entry.lockAt) });
  const badge = useLockBadge(entry, lockedLabel);

  return (
    <ScreenTitle
      overline={t('journal.entry.overline', {
        weekday: formatDate(entry.dayKey, 'weekday'),
        time: formatEntryTime(entry),
      })}
      title={formatDate(entry.dayKey, isThisYear ? 'dayMonth' : 'dayMonthYear')}
      trailing={<Badge {...badge} />}
    />
  );
}
