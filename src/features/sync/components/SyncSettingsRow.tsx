import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useSyncOverviewQuery } from '../hooks/syncQueries';
import { getDisplayState, STATE_ICONS } from '../services/displayState';

export function SyncSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useObservable(useServices().sync);
  const { data: overview } = useSyncOverviewQuery();
  const state = overview && getDisplayState(status, overview);

  return (
    <SettingsRow
      label={t('sync.title')}
      icon={state ? STATE_ICONS[state] : 'cloud-outline'}
      value={state && t(`sync.states.${state}.value`)}
      description={state === 'signedOut' ? t('sync.banners.signedOut') : undefined}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
