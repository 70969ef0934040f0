import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import type { PreparedExport } from '../../../core/archive/archiveTypes';
import { useToast } from '../../../hooks/useToast';
import { type IconName } from '../../../theme';
import { useDiscardOnUnmount } from '../hooks/useDiscardOnUnmount';
import { FileCard } from './FileCard';
import { IssueList } from './IssueList';
import { ResultPage } from './ResultPage';

interface ExportResultProps {
  title: string;
  fileIcon: IconName;
  file: PreparedExport;
}

export function ExportResult({ title, fileIcon, file }: ExportResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const sharing = useMutation({ mutationFn: file.share, onError: showError });
  const isShared = sharing.data === true;
  // A dismissed share sheet keeps the file, so that a long export need not be repeated.
  useDiscardOnUnmount(isShared ? null : file);

  const footer = isShared ? (
    <Button label={t('ui.done')} onPress={() => navigation.goBack()} />
  ) : (
    <Button
      label={t('archive.export.share')}
      icon="tray-arrow-up"
      isBusy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
  return (
    <ResultPage title={title} footer={footer}>
      <StateMessage
        kind="success"
        icon={isShared ? 'check' : 'tray-arrow-up'}
        title={t(isShared ? 'archive.export.sharedTitle' : 'archive.export.readyTitle')}
        message={t(isShared ? 'archive.export.sharedMessage' : 'archive.export.readyMessage')}
        style={styles.message}
      >
        <FileCard icon={fileIcon} file={file} />
      </StateMessage>
      <IssueList issues={file.issues} />
    </ResultPage>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 0 },
});
