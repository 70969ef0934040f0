import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MonthKey } from '../../../models/Time';
import { radii, spacing, useAppTheme } from '../../../theme';

interface MonthCellProps {
  monthKey: MonthKey;
  entryCount: number;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function MonthCell({
  monthKey,
  entryCount,
  isSelected,
  disabled,
  onPress,
}: MonthCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const countText = t('browse.history.entryCount', { count: entryCount });

  return (
    <PressableOpacity
      role="radio"
      aria-label={`${formatDate(monthKey, 'monthYear')}, ${countText}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.cell,
        entryCount > 0 && { backgroundColor: colors.surfaceVariant },
        isSelected && { backgroundColor: colors.primary },
        disabled && styles.disabled,
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        maxFontSizeMultiplier={1.5}
      >
        {formatDate(monthKey, 'shortMonth')}
      </AppText>
      {entryCount > 0 && (
        <AppText
          variant="caption"
          color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.3}
        >
          {countText}
        </AppText>
      )}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  disabled: { opacity: 0.35 },
});
