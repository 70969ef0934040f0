import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { useProStatus } from '../hooks/useProStatus';

export function ProSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useProStatus();
  return (
    <SettingsRow
      icon="infinity"
      label={t('purchases.pro.name')}
      value={t(`purchases.pro.status.${status}`)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
