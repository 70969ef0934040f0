import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { RowContent } from '../../../components/RowContent';
import { formatDayRange } from '../../../core/archive/formatDayRange';
import type { ImportBatch } from '../../../core/archive/import/importBatches';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimestampFormatter } from '../../../hooks/useTimestampFormatter';
import { layout } from '../../../theme';

interface ImportBatchRowProps {
  batch: ImportBatch;
  onRemove: () => void;
}

export function ImportBatchRow({ batch, onRemove }: ImportBatchRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatTimestamp = useTimestampFormatter();
  const entries = t('archive.entryCount', { count: batch.entryCount });
  const importDate = formatTimestamp(batch.importedAt, 'shortDayMonthYear');
  return (
    <RowContent
      label={entries}
      description={t('archive.batches.description', {
        dates: formatDayRange(batch, formatters),
        importDate,
      })}
    >
      <PressableOpacity
        aria-label={t('archive.batches.removeLabel', { entries, importDate })}
        onPress={onRemove}
        style={styles.button}
      >
        <AppText color="error" maxFontSizeMultiplier={1.4}>
          {t('archive.batches.remove')}
        </AppText>
      </PressableOpacity>
    </RowContent>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
