import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import { ExportFlow } from '../components/ExportFlow';
import { PdfRangeForm } from '../components/PdfRangeForm';
import { useJournalExtentQuery } from '../hooks/archiveQueries';
import { usePdfRange } from '../hooks/usePdfRange';

export function ExportPdfScreen(): ReactElement {
  const { t } = useTranslation();
  const { archive } = useServices();
  const selection = usePdfRange(useJournalExtentQuery().data?.dayRange);
  return (
    <ExportFlow
      title={t('archive.pdf.title')}
      fileIcon="book-open-page-variant-outline"
      runExport={(options) => archive.exportPdf(selection.range, options)}
      renderForm={({ isStarting, start }) => (
        <PdfRangeForm selection={selection} isStarting={isStarting} onStart={start} />
      )}
    />
  );
}
