import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SettingsSection } from '../../../components/SettingsSection';
import type { ImportBatch } from '../../../core/archive/import/importBatches';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { spacing } from '../../../theme';
import { useImportBatchesQuery } from '../hooks/archiveQueries';
import { ImportBatchRow } from './ImportBatchRow';

export function ImportBatchList(): ReactElement {
  const { t } = useTranslation();
  const { archive } = useServices();
  const { showToast, showError } = useToast();
  const { data: batches = [], isError, refetch } = useImportBatchesQuery();
  const [selectedBatch, setSelectedBatch] = useState<ImportBatch | null>(null);
  const removal = useMutation({
    mutationFn: archive.removeImportBatch,
    onSuccess: () => showToast(t('archive.batches.removed')),
    onError: showError,
    onSettled: () => setSelectedBatch(null),
  });

  return (
    <>
      {isError && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          text={t('archive.batches.loadFailed')}
          action={{ label: t('ui.retry'), onPress: refetch }}
          style={styles.banner}
        />
      )}
      {batches.length > 0 && (
        <SettingsSection title={t('archive.batches.title')}>
          {batches.map((batch) => (
            <ImportBatchRow key={batch.id} batch={batch} onRemove={() => setSelectedBatch(batch)} />
          ))}
        </SettingsSection>
      )}
      {selectedBatch && (
        <ConfirmDialog
          visible
          isDestructive
          title={t('archive.batches.confirmTitle')}
          message={t('archive.batches.confirmMessage', { count: selectedBatch.entryCount })}
          confirmLabel={t('archive.batches.confirm')}
          isBusy={removal.isPending}
          onConfirm={() => removal.mutate(selectedBatch.id)}
          onCancel={() => setSelectedBatch(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.xl },
});
