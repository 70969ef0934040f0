import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import { isSkippedEntry } from '../../../core/archive/archiveTypes';
import type { ImportSummary } from '../../../core/archive/import/importTypes';
import { IssueList } from './IssueList';
import { ResultPage } from './ResultPage';

interface ImportSummaryPageProps {
  summary: ImportSummary;
}

export function ImportSummaryPage({ summary }: ImportSummaryPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format, importedCount, duplicateCount, issues, stopCode } = summary;
  const skippedCount = duplicateCount + issues.filter(isSkippedEntry).length;
  const isCancelled = stopCode === 'ARCHIVE_CANCELLED';
  const progressMessage = t('archive.summary.kept', { count: importedCount });

  return (
    <ResultPage
      title={t('archive.import.title')}
      footer={<Button label={t('ui.done')} onPress={() => navigation.goBack()} />}
    >
      {stopCode === null ? (
        <StateMessage
          kind="success"
          title={t(`archive.summary.title.${format}`, { count: importedCount })}
          message={
            skippedCount > 0
              ? t('archive.summary.skipped', { count: skippedCount })
              : t('archive.summary.complete')
          }
        />
      ) : (
        <StateMessage
          kind="error"
          icon={isCancelled ? 'pause' : undefined}
          title={t(isCancelled ? 'archive.summary.cancelledTitle' : 'archive.summary.stoppedTitle')}
          message={
            isCancelled ? progressMessage : `${t(`errors.${stopCode}`)}\n\n${progressMessage}`
          }
        />
      )}
      <IssueList issues={issues} duplicateCount={duplicateCount} />
    </ResultPage>
  );
}
