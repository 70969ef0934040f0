import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { SettingsPage } from '../../../components/SettingsPage';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { StateMessage } from '../../../components/StateMessage';
import type { PreparedExport, TaskOptions } from '../../../core/archive/archiveTypes';
import { type IconName, spacing } from '../../../theme';
import { useJournalExtentQuery } from '../hooks/archiveQueries';
import { useArchiveTask } from '../hooks/useArchiveTask';
import { ExportResult } from './ExportResult';
import { ResultPage } from './ResultPage';
import { TaskProgress } from './TaskProgress';

interface ExportFlowProps {
  title: string;
  fileIcon: IconName;
  runExport: (options: TaskOptions) => Promise<PreparedExport | null>;
  /** Renders the page on which the user starts the export. */
  renderForm: (form: {
    entryCount: number;
    isStarting: boolean;
    start: () => void;
  }) => ReactElement;
}

/** The states that the ZIP and PDF exports share. */
export function ExportFlow({
  title,
  fileIcon,
  runExport,
  renderForm,
}: ExportFlowProps): ReactElement {
  const { t } = useTranslation();
  const extentQuery = useJournalExtentQuery();
  const task = useArchiveTask<PreparedExport>();
  const { state } = task;
  const start = () => task.start(runExport);

  if (state.status === 'running')
    return <TaskProgress title={title} {...state} onCancel={task.cancel} />;
  if (state.status === 'finished')
    return <ExportResult title={title} fileIcon={fileIcon} file={state.result} />;
  if (state.status === 'failed') {
    return (
      <ResultPage title={title}>
        <ErrorState title={t('archive.export.failedTitle')} error={state.error} onRetry={start} />
      </ResultPage>
    );
  }
  if (extentQuery.isError) {
    return (
      <ResultPage title={title}>
        <ErrorState error={extentQuery.error} onRetry={extentQuery.refetch} />
      </ResultPage>
    );
  }
  if (extentQuery.isPending) {
    return (
      <SettingsPage title={title}>
        <View style={styles.skeleton}>
          <SkeletonGroup>
            <Skeleton height={18} width="80%" />
            <Skeleton height={200} />
          </SkeletonGroup>
        </View>
      </SettingsPage>
    );
  }
  if (extentQuery.data === null) {
    return (
      <SettingsPage title={title}>
        <StateMessage
          kind="empty"
          title={t('archive.export.emptyTitle')}
          message={t('archive.export.emptyMessage')}
        />
      </SettingsPage>
    );
  }
  return renderForm({
    entryCount: extentQuery.data.entryCount,
    isStarting: state.status === 'starting',
    start,
  });
}

const styles = StyleSheet.create({
  skeleton: { marginTop: spacing.md },
});
