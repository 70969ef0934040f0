import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { Ring } from '../../../components/Ring';
import type { Today } from '../../../core/journal/today';
import { formatHoursAndMinutes } from '../../../core/time/formatters';
import { useCurrentStreakQuery } from '../../../hooks/journalQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDependencies } from '../../../hooks/useServices';
import { useRemainingMinutes } from '../../../hooks/useTimeSelector';
import { useToast } from '../../../hooks/useToast';
import { MINUTE_MS } from '../../../models/Time';
import { FlipView } from './FlipView';
import { RingCaption } from './RingCaption';

interface LockRingProps {
  today: Today;
}

export function LockRing({ today }: LockRingProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { formatTime } = useFormatters();
  const { showError } = useToast();
  const { data: streak = 0, isError, refetch } = useCurrentStreakQuery();
  const remainingMinutes = useRemainingMinutes(today.lockAt);
  const [showsStreak, setShowsStreak] = useState(false);

  useFocusEffect(useCallback(() => () => setShowsStreak(false), []));

  const isClosed = remainingMinutes === 0;
  const tone = isClosed ? 'closed' : 'open';
  const progress = Math.max(
    0,
    1 - (remainingMinutes * MINUTE_MS) / (today.lockAt - today.startsAt),
  );
  const timeLabel = isClosed
    ? t('journal.today.closedLabel', { time: formatTime(today.lockAt) })
    : t('journal.today.remainingLabel', {
        hours: t('journal.today.hours', { count: Math.floor(remainingMinutes / 60) }),
        minutes: t('journal.today.minutes', { count: remainingMinutes % 60 }),
      });

  async function flipRing(): Promise<void> {
    haptics.playHaptic('selection');
    const error = isError ? (await refetch()).error : null;
    if (error) showError(error);
    else setShowsStreak(!showsStreak);
  }

  return (
    <PressableOpacity
      aria-label={showsStreak ? t('journal.today.streakLabel', { count: streak }) : timeLabel}
      accessibilityHint={t(showsStreak ? 'journal.today.showTime' : 'journal.today.showStreak')}
      style={styles.ring}
      onPress={flipRing}
    >
      <FlipView
        isFlipped={showsStreak}
        front={
          <Ring progress={progress} tone={tone}>
            <RingCaption
              icon={isClosed && <Icon name="lock" size={20} color="secondary" />}
              value={formatHoursAndMinutes(remainingMinutes)}
              caption={t(isClosed ? 'journal.today.closedCaption' : 'journal.today.untilLock')}
            />
          </Ring>
        }
        back={
          <Ring progress={progress} tone={tone}>
            <RingCaption
              icon={<Icon name="fire" size={24} color="primary" />}
              value={String(streak)}
              caption={t('journal.today.streakCaption')}
            />
          </Ring>
        }
      />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
});
