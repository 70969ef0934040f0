import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsSection } from '../../../components/SettingsSection';
import { SwitchRow } from '../../../components/SwitchRow';
import { spacing } from '../../../theme';
import type { CardOptionsState } from '../hooks/useCardContent';

interface CardOptionsProps {
  options: CardOptionsState;
  /** The file is on this device, but cannot be decoded. */
  hasPhotoFailed: boolean;
  disabled: boolean;
}

export function CardOptions({ options, hasPhotoFailed, disabled }: CardOptionsProps): ReactElement {
  const { t } = useTranslation();
  const isPhotoMissing = options.photoAvailability === 'missing';
  const photoNote = t(isPhotoMissing ? 'cards.photoMissing' : 'cards.photoFailed');
  return (
    <View style={styles.options}>
      <SettingsSection footer={isPhotoMissing || hasPhotoFailed ? photoNote : undefined}>
        <SwitchRow
          label={t('cards.includeDate')}
          value={options.includesDate}
          onValueChange={options.setIncludesDate}
          disabled={disabled}
        />
        {options.photoAvailability !== 'none' && (
          <SwitchRow
            label={t('cards.includePhoto')}
            value={options.includesPhoto && !isPhotoMissing}
            onValueChange={options.setIncludesPhoto}
            disabled={disabled || isPhotoMissing}
          />
        )}
      </SettingsSection>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reduces the section's own margins, which leaves the height to the cards.
  options: { marginVertical: -spacing.md },
});
