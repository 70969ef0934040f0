import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { ShareTarget } from '../../../core/cards/createCardSharer';
import { spacing } from '../../../theme';

interface ShareActionsProps {
  /** The target of the share in progress. */
  busyTarget: ShareTarget | null;
  disabled: boolean;
  onShare: (target: ShareTarget) => void;
}

export function ShareActions({ busyTarget, disabled, onShare }: ShareActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        label={t('cards.instagramStories')}
        icon="instagram"
        isBusy={busyTarget === 'instagramStories'}
        disabled={disabled}
        onPress={() => onShare('instagramStories')}
        style={styles.primary}
      />
      <Button
        label={t('cards.more')}
        variant="secondary"
        isBusy={busyTarget === 'shareSheet'}
        disabled={disabled}
        onPress={() => onShare('shareSheet')}
        style={styles.secondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  primary: { flex: 1 },
  secondary: { minWidth: 112 },
});
