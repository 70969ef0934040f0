import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';

interface ImportIntroProps {
  isPicking: boolean;
  onChooseFile: () => void;
}

export function ImportIntro({ isPicking, onChooseFile }: ImportIntroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsPage
      title={t('archive.import.title')}
      intro={t('archive.import.intro')}
      footer={
        <Button label={t('archive.import.chooseFile')} isBusy={isPicking} onPress={onChooseFile} />
      }
    >
      <SettingsSection
        title={t('archive.import.sources')}
        footer={t('archive.import.sourcesFooter')}
      >
        <SettingsRow
          icon="backup-restore"
          label={t('archive.import.inkset')}
          description={t('archive.import.inksetDescription')}
        />
        <SettingsRow
          icon="bookmark-outline"
          label={t('archive.import.dayOne')}
          description={t('archive.import.dayOneDescription')}
        />
      </SettingsSection>
    </SettingsPage>
  );
}
