import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';

export function ArchiveSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="tray-arrow-up"
      label={t('archive.title')}
      onPress={() => navigation.navigate('Archive')}
    />
  );
}
