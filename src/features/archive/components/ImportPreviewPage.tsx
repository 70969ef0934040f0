import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SettingsPage } from '../../../components/SettingsPage';
import { StateMessage } from '../../../components/StateMessage';
import type { ImportPreview } from '../../../core/archive/import/importTypes';
import { spacing } from '../../../theme';
import { ImportCounts } from './ImportCounts';
import { IssueList } from './IssueList';

interface ImportPreviewPageProps {
  preview: ImportPreview;
  isStarting: boolean;
  onAdd: () => void;
  onChooseFile: () => void;
}

export function ImportPreviewPage({
  preview,
  isStarting,
  onAdd,
  onChooseFile,
}: ImportPreviewPageProps): ReactElement {
  const { t } = useTranslation();
  const hasNewEntries = preview.entryCount > 0;
  return (
    <SettingsPage
      title={t(`archive.preview.title.${preview.format}`)}
      intro={preview.fileName}
      footer={
        <>
          {hasNewEntries && (
            <Button label={t('archive.preview.add')} isBusy={isStarting} onPress={onAdd} />
          )}
          <Button
            label={t('archive.import.chooseAnotherFile')}
            variant={hasNewEntries ? 'text' : 'secondary'}
            disabled={isStarting}
            onPress={onChooseFile}
          />
        </>
      }
    >
      {hasNewEntries ? (
        <>
          <ImportCounts preview={preview} />
          <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
            {t(`archive.preview.note.${preview.format}`)}
          </AppText>
        </>
      ) : (
        <StateMessage
          kind="empty"
          icon="tray-arrow-down"
          title={t('archive.preview.nothingTitle')}
          message={t('archive.preview.nothingMessage')}
        />
      )}
      <IssueList issues={preview.issues} duplicateCount={preview.duplicateCount} />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
