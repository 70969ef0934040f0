import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DeleteAllSection(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <SettingsSection>
        <SettingsRow
          kind="destructive"
          label={t('settings.deleteAll.label')}
          onPress={() => setIsDialogOpen(true)}
        />
      </SettingsSection>
      {isDialogOpen && <DeleteAllDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
