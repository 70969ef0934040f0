import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import {
  MAX_PDF_ENTRY_COUNT,
  MAX_PDF_IMAGE_COUNT,
  type PdfRangeSize,
} from '../../../core/archive/pdf/pdfRange';
import { getErrorCode } from '../../../core/errors';
import { spacing } from '../../../theme';

interface PdfRangeSummaryProps {
  sizeQuery: UseQueryResult<PdfRangeSize>;
}

/** What the selected days hold, or why they cannot become a PDF. */
export function PdfRangeSummary({ sizeQuery }: PdfRangeSummaryProps): ReactElement {
  const { t } = useTranslation();

  function describeSize({ entryCount, imageCount, isTooLarge }: PdfRangeSize): string {
    if (isTooLarge) {
      return t('archive.pdf.tooLarge', {
        entryLimit: MAX_PDF_ENTRY_COUNT,
        imageLimit: MAX_PDF_IMAGE_COUNT,
      });
    }
    if (entryCount === 0) return t('archive.pdf.emptyRange');
    const entries = t('archive.entryCount', { count: entryCount });
    return imageCount === 0
      ? entries
      : `${entries} · ${t('archive.pdf.imageCount', { count: imageCount })}`;
  }

  if (sizeQuery.isError) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        text={t(`errors.${getErrorCode(sizeQuery.error)}`)}
        action={{ label: t('ui.retry'), onPress: sizeQuery.refetch }}
        style={styles.summary}
      />
    );
  }
  return (
    <AppText
      variant="caption"
      color={sizeQuery.data?.isTooLarge ? 'error' : 'onSurfaceVariant'}
      align="center"
      maxFontSizeMultiplier={1.6}
      style={styles.summary}
    >
      {sizeQuery.data ? describeSize(sizeQuery.data) : t('ui.loading')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
});
