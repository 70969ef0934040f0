import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { ImportBatchList } from '../components/ImportBatchList';

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsPage title={t('archive.title')} intro={t('archive.intro')}>
      <SettingsSection title={t('archive.menu.exportSection')}>
        <SettingsRow
          icon="folder-zip-outline"
          label={t('archive.export.title')}
          description={t('archive.menu.exportJournalDescription')}
          onPress={() => navigation.navigate('ExportJournal')}
        />
        <SettingsRow
          icon="book-open-page-variant-outline"
          label={t('archive.pdf.title')}
          description={t('archive.menu.exportPdfDescription')}
          onPress={() => navigation.navigate('ExportPdf')}
        />
      </SettingsSection>
      <SettingsSection title={t('archive.menu.importSection')} footer={t('archive.menu.footer')}>
        <SettingsRow
          icon="tray-arrow-down"
          label={t('archive.import.title')}
          description={t('archive.menu.importDescription')}
          onPress={() => navigation.navigate('Import')}
        />
      </SettingsSection>
      <ImportBatchList />
    </SettingsPage>
  );
}
