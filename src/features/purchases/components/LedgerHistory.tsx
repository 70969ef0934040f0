import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { RowContent } from '../../../components/RowContent';
import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimestampFormatter } from '../../../hooks/useTimestampFormatter';
import { useLedgerRowsQuery } from '../hooks/purchaseQueries';
import { formatDelta } from '../services/formatCredits';
import { LoadFailureCard } from './LoadFailureCard';

const PAGE_SIZE = 20;
const REASON_ICONS = {
  purchase: 'key-outline',
  spend: 'lock-open-variant-outline',
  refund: 'arrow-u-left-top',
} as const;

export function LedgerHistory(): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const formatTimestamp = useTimestampFormatter();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // The extra row tells whether there is another page.
  const { data: rows, error, refetch } = useLedgerRowsQuery(rowCount + 1);

  if (error) return <LoadFailureCard error={error} onRetry={refetch} />;
  if (!rows) return null;
  return (
    <SettingsSection title={t('purchases.history.title')}>
      {rows.length === 0 && (
        <RowContent label={t('purchases.history.empty')} labelColor="onSurfaceVariant" />
      )}
      {rows.slice(0, rowCount).map(({ id, reason, delta, at }) => (
        <RowContent
          key={id}
          accessible
          icon={REASON_ICONS[reason]}
          label={t(`purchases.history.reason.${reason}`)}
          description={t('purchases.history.time', {
            date: formatTimestamp(at, 'shortDayMonthYear'),
            time: formatTime(at),
          })}
        >
          <AppText variant="sectionTitle" color={delta > 0 ? 'primary' : 'onSurfaceVariant'}>
            {formatDelta(delta)}
          </AppText>
        </RowContent>
      ))}
      {rows.length > rowCount && (
        <SettingsRow
          label={t('purchases.history.showMore')}
          kind="action"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </SettingsSection>
  );
}
