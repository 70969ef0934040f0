import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { useCreditBalanceQuery } from '../hooks/purchaseQueries';
import { formatBalance } from '../services/formatCredits';

export function CreditsSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: balance } = useCreditBalanceQuery();
  return (
    <SettingsRow
      icon="key-outline"
      label={t('purchases.credits.title')}
      value={balance === undefined ? undefined : formatBalance(balance)}
      onPress={() => navigation.navigate('CreditsStore')}
    />
  );
}
