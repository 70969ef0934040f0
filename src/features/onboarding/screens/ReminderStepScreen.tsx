import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { OnboardingIntro } from '../components/OnboardingIntro';
import { useCompleteOnboarding } from '../hooks/useCompleteOnboarding';

type ReminderStepScreenProps = StaticScreenProps<{ lockTimeMinutes: number }>;

export function ReminderStepScreen({ route }: ReminderStepScreenProps): ReactElement {
  const { lockTimeMinutes } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMinuteOfDay } = useFormatters();
  const { mutate: completeOnboarding, isPending } = useCompleteOnboarding();

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('journal.onboarding.allow')}
            isBusy={isPending}
            onPress={() => completeOnboarding({ lockTimeMinutes, allowsReminders: true })}
          />
          <Button
            variant="text"
            label={t('journal.onboarding.notNow')}
            disabled={isPending}
            onPress={() => completeOnboarding({ lockTimeMinutes, allowsReminders: false })}
          />
        </>
      }
    >
      <OnboardingIntro
        icon="bell-outline"
        progress={0.95}
        title={t('journal.onboarding.reminderTitle')}
        message={t('journal.onboarding.reminderMessage', {
          time: formatMinuteOfDay(lockTimeMinutes),
        })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
