import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { AppLockSettingsRow } from '../../appLock/components/AppLockSettingsRow';
import { ArchiveSettingsRow } from '../../archive/components/ArchiveSettingsRow';
import { CreditsSettingsRow } from '../../purchases/components/CreditsSettingsRow';
import { ProSettingsRow } from '../../purchases/components/ProSettingsRow';
import { SyncSettingsRow } from '../../sync/components/SyncSettingsRow';
import { DaySection } from '../components/DaySection';
import { DeleteAllSection } from '../components/DeleteAllSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appearance = useDeviceSetting('appearance');

  return (
    <SettingsPage title={t('settings.title')}>
      <DaySection />
      <SettingsSection title={t('settings.sections.privacy')}>
        <AppLockSettingsRow />
        <SyncSettingsRow />
        <ArchiveSettingsRow />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.membership')}>
        <ProSettingsRow />
        <CreditsSettingsRow />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.app')}>
        <SettingsRow
          icon="circle-half-full"
          label={t('settings.appearance.title')}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <SettingsRow
          icon="information-outline"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsSection>
      <DeleteAllSection />
    </SettingsPage>
  );
}
