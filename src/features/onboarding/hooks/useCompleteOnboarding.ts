import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

const REMINDER_OFFSET_MINUTES = 60;

interface OnboardingChoices {
  lockTimeMinutes: number;
  allowsReminders: boolean;
}

export function useCompleteOnboarding(): UseMutationResult<void, Error, OnboardingChoices> {
  const { lockTime, reminders, settings, today } = useServices();
  const { showError } = useToast();

  return useMutation({
    async mutationFn({ lockTimeMinutes, allowsReminders }) {
      if (allowsReminders) await reminders.enableReminders(REMINDER_OFFSET_MINUTES);
      await lockTime.setInitialLockTime(lockTimeMinutes);
      await today.refresh();
      settings.updateSettings({ hasCompletedOnboarding: true });
    },
    onError: (error) => showError(error),
  });
}
