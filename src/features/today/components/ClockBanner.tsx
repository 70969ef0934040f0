import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { MAX_CLOCK_SKEW_MS } from '../../../core/journal/entryLock';
import { useServices } from '../../../hooks/useServices';
import { useTimeSelector } from '../../../hooks/useTimeSelector';

export function ClockBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { time } = useServices();
  const isDeviceClockBehind = useTimeSelector(() => time.getLeadMs() > MAX_CLOCK_SKEW_MS);
  if (!isDeviceClockBehind) return null;
  return <Banner tone="locked" icon="clock-alert-outline" text={t('journal.today.clockBehind')} />;
}
