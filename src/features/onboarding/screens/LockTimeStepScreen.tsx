import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { computeLockAt, MINUTES_PER_DAY } from '../../../core/time/wallClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimeSelector } from '../../../hooks/useTimeSelector';
import { useToday } from '../../../hooks/useToday';
import { DEFAULT_LOCK_TIME_MINUTES } from '../../../models/Settings';
import { spacing } from '../../../theme';
import { LockTimeField } from '../../settings/components/LockTimeField';
import { OnboardingIntro } from '../components/OnboardingIntro';

export function LockTimeStepScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMinuteOfDay } = useFormatters();
  const { dayKey, timeZone } = useToday();
  const [lockTimeMinutes, setLockTimeMinutes] = useState(DEFAULT_LOCK_TIME_MINUTES);
  const lockAt = computeLockAt(dayKey, lockTimeMinutes, timeZone);
  const hasPassed = useTimeSelector((now) => now >= lockAt);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          {hasPassed && (
            <Banner
              tone="locked"
              icon="weather-night"
              text={t('journal.onboarding.alreadyPassed', {
                time: formatMinuteOfDay(lockTimeMinutes),
              })}
            />
          )}
          <Button
            label={t('journal.onboarding.continue')}
            style={hasPassed && styles.buttonBelowBanner}
            onPress={() => navigation.navigate('ReminderStep', { lockTimeMinutes })}
          />
        </>
      }
    >
      <OnboardingIntro
        icon="lock-outline"
        progress={(lockTimeMinutes || MINUTES_PER_DAY) / MINUTES_PER_DAY}
        title={t('journal.onboarding.title')}
        message={t('journal.onboarding.idea')}
      />
      <LockTimeField value={lockTimeMinutes} onChange={setLockTimeMinutes} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.md, paddingTop: spacing.lg },
  buttonBelowBanner: { marginTop: spacing.sm },
});
