import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { isQuestion } from '../../../core/sync/syncStatus';
import { useObservableSelector } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useIsDismissedQuery } from '../hooks/syncQueries';
import { getProblem, STATE_ICONS } from '../services/displayState';

/** Shows only the problems that need the user. Being offline is not one. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useObservableSelector(useServices().sync, getProblem);
  const question = isQuestion(problem) ? problem : null;
  const { data: isDismissed, isLoading } = useIsDismissedQuery(question);

  const needsUser = problem === 'signedOut' || problem === 'storageFull' || isQuestion(problem);
  if (!needsUser || isLoading || isDismissed) return null;
  return (
    <Banner
      text={t(`sync.banners.${problem}`)}
      icon={STATE_ICONS[problem]}
      tone={problem === 'signedOut' ? 'neutral' : 'editable'}
      action={{
        label: t(question ? 'sync.actions.review' : 'sync.actions.details'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
}
