import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { spacing } from '../../../theme';
import type { ReminderProblem } from '../hooks/useReminderSetting';

interface ReminderProblemBannerProps {
  problem: ReminderProblem;
  onRequestPermission: () => void;
}

export function ReminderProblemBanner({
  problem,
  onRequestPermission,
}: ReminderProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const { dependencies, reminders } = useServices();
  const { showError } = useToast();

  const actions = {
    denied: {
      label: t('settings.openSystemSettings'),
      onPress: () => dependencies.permissions.openSystemSettings().catch(showError),
    },
    undetermined: { label: t('settings.reminder.allow'), onPress: onRequestPermission },
    failed: { label: t('ui.retry'), onPress: reminders.reconcileReminders },
  };

  return (
    <Banner
      icon="bell-off-outline"
      tone={problem === 'failed' ? 'error' : 'editable'}
      text={t(`settings.reminder.${problem}`)}
      action={actions[problem]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.xl },
});
