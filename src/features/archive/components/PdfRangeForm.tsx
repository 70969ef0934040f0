import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { RowContent } from '../../../components/RowContent';
import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsSection } from '../../../components/SettingsSection';
import { PDF_PRESETS } from '../../../core/archive/pdf/pdfPresets';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { usePdfRangeSizeQuery } from '../hooks/archiveQueries';
import type { PdfRangeSelection } from '../hooks/usePdfRange';
import { PdfRangeSummary } from './PdfRangeSummary';

interface PdfRangeFormProps {
  selection: PdfRangeSelection;
  isStarting: boolean;
  onStart: () => void;
}

export function PdfRangeForm({ selection, isStarting, onStart }: PdfRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useNativeViews();
  const { range } = selection;
  const sizeQuery = usePdfRangeSizeQuery(range);
  const size = sizeQuery.data;
  const canStart = size !== undefined && size.entryCount > 0 && !size.isTooLarge;

  return (
    <SettingsPage
      title={t('archive.pdf.title')}
      intro={t('archive.pdf.intro')}
      footer={
        <>
          <PdfRangeSummary sizeQuery={sizeQuery} />
          <Button
            label={t('archive.pdf.start')}
            disabled={!canStart}
            isBusy={isStarting}
            onPress={onStart}
          />
        </>
      }
    >
      <SettingsSection>
        <RowContent label={t('archive.pdf.startDate')}>
          <DatePicker
            label={t('archive.pdf.startDate')}
            dayKey={range.startDayKey}
            onChange={selection.setStartDayKey}
          />
        </RowContent>
        <RowContent label={t('archive.pdf.endDate')}>
          <DatePicker
            label={t('archive.pdf.endDate')}
            dayKey={range.endDayKey}
            onChange={selection.setEndDayKey}
          />
        </RowContent>
      </SettingsSection>
      <SettingsSection>
        {PDF_PRESETS.map((preset) => (
          <ChoiceRow
            key={preset}
            label={t(`archive.pdf.presets.${preset}`)}
            isSelected={preset === selection.preset}
            onPress={() => selection.selectPreset(preset)}
          />
        ))}
      </SettingsSection>
    </SettingsPage>
  );
}
