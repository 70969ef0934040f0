import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { getLocalDayKey } from '../../../core/time/wallClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { SyncOverview } from '../hooks/syncQueries';

interface SyncDetailsProps {
  overview: SyncOverview;
}

export function SyncDetails({ overview }: SyncDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const { lastSyncedAt, failedAttachmentCount, unreadableRecordCount } = overview;

  function formatLastSynced(): string {
    if (lastSyncedAt === null) return t('sync.details.never');
    const dayKey = getLocalDayKey(lastSyncedAt, today.timeZone);
    const time = formatTime(lastSyncedAt);
    return dayKey === today.dayKey
      ? t('sync.details.today', { time })
      : t('sync.details.earlier', { date: formatDate(dayKey, 'shortDayMonthYear'), time });
  }

  function formatCount(count: number): string {
    return count === 0 ? t('sync.details.none') : t('sync.details.count', { count });
  }

  return (
    <SettingsSection footer={t('sync.details.footer')}>
      <SettingsRow label={t('sync.details.lastSynced')} value={formatLastSynced()} />
      <SettingsRow
        label={t('sync.details.entriesWaiting')}
        value={formatCount(overview.pendingEntryCount)}
      />
      <SettingsRow
        label={t('sync.details.mediaWaiting')}
        value={formatCount(overview.pendingAttachmentCount)}
        description={
          failedAttachmentCount > 0
            ? t('sync.details.failed', { count: failedAttachmentCount })
            : undefined
        }
      />
      {unreadableRecordCount > 0 && (
        <SettingsRow
          label={t('sync.details.unreadable')}
          value={formatCount(unreadableRecordCount)}
        />
      )}
    </SettingsSection>
  );
}
