import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { useServices } from '../../../hooks/useServices';
import { ExportFlow } from '../components/ExportFlow';

export function ExportJournalScreen(): ReactElement {
  const { t } = useTranslation();
  const { archive } = useServices();
  const title = t('archive.export.title');
  return (
    <ExportFlow
      title={title}
      fileIcon="folder-zip-outline"
      runExport={archive.exportJournal}
      renderForm={({ entryCount, isStarting, start }) => (
        <SettingsPage
          title={title}
          intro={t('archive.export.intro')}
          footer={
            <Button
              label={t('archive.export.start', { count: entryCount })}
              isBusy={isStarting}
              onPress={start}
            />
          }
        >
          <SettingsSection
            title={t('archive.export.contents')}
            footer={t('archive.export.privacyNote')}
          >
            <SettingsRow
              icon="text-box-outline"
              label={t('archive.export.pages')}
              description={t('archive.export.pagesDescription')}
            />
            <SettingsRow
              icon="image-multiple-outline"
              label={t('archive.export.media')}
              description={t('archive.export.mediaDescription')}
            />
            <SettingsRow
              icon="backup-restore"
              label={t('archive.export.backup')}
              description={t('archive.export.backupDescription')}
            />
          </SettingsSection>
        </SettingsPage>
      )}
    />
  );
}
