import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { Appearance } from '../../../models/Settings';
import { radii, spacing, useAppTheme } from '../../../theme';
import { AppearancePreview } from './AppearancePreview';

interface AppearanceOptionProps {
  appearance: Appearance;
  isSelected: boolean;
  onPress: () => void;
}

export function AppearanceOption({
  appearance,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t(`settings.appearance.${appearance}`);

  return (
    <PressableOpacity
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[styles.frame, { borderColor: isSelected ? colors.primary : colors.outlineVariant }]}
      >
        <AppearancePreview appearance={appearance} />
      </View>
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'outline'}
      />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
  frame: { borderWidth: 2, borderRadius: radii.tile, overflow: 'hidden' },
});
