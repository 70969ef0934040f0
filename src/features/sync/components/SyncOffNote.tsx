import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useObservableSelector } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { isSyncOff } from '../services/displayState';

/** The App Store cannot restore credits, so without sync this device has the only record. */
export function SyncOffNote(): ReactNode {
  const { t } = useTranslation();
  const problem = useObservableSelector(useServices().sync, (status) => status.recordProblem);
  if (!isSyncOff(problem) && problem !== 'storageFull') return null;
  return <Banner text={t('sync.creditsNote')} icon="cloud-off-outline" />;
}
