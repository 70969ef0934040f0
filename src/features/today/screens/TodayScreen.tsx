import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useStartEntry } from '../../../hooks/useStartEntry';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { OnThisDaySection } from '../../onThisDay/components/OnThisDaySection';
import { useReminderPresses } from '../../reminders/hooks/useReminderPresses';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ClockBanner } from '../components/ClockBanner';
import { LockRing } from '../components/LockRing';
import { TodayEntries } from '../components/TodayEntries';
import { TodayHeader } from '../components/TodayHeader';
import { WeekDots } from '../components/WeekDots';
import { useLockHaptic } from '../hooks/useLockHaptic';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const startEntry = useStartEntry();
  useLockHaptic();
  useReminderPresses(startEntry);

  return (
    <Screen
      header={<TodayHeader dayKey={today.dayKey} />}
      contentStyle={styles.content}
      footer={
        <Button
          icon={today.isClosed ? 'lock' : 'plus'}
          label={t(today.isClosed ? 'journal.today.closed' : 'journal.today.newEntry')}
          disabled={today.isClosed}
          onPress={startEntry}
        />
      }
    >
      <ClockBanner />
      <SyncBanner />
      <LockRing key={today.dayKey} today={today} />
      <WeekDots todayKey={today.dayKey} />
      <TodayEntries today={today} />
      <OnThisDaySection dayKey={today.dayKey} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },
});
