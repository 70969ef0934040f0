import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { CARD_STYLES, type CardStyle } from '../../../models/Settings';
import { layout, radii, spacing, useAppTheme } from '../../../theme';

interface CardStylePickerProps {
  selectedStyle: CardStyle;
  disabled: boolean;
  onSelect: (cardStyle: CardStyle) => void;
}

export function CardStylePicker({
  selectedStyle,
  disabled,
  onSelect,
}: CardStylePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('cards.stylePicker')} style={styles.picker}>
      {CARD_STYLES.map((cardStyle) => {
        const isSelected = cardStyle === selectedStyle;
        return (
          <PressableOpacity
            key={cardStyle}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(cardStyle)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.inverseSurface }]}>
              <AppText variant="label" color={isSelected ? 'inverseOnSurface' : 'onSurfaceVariant'}>
                {t(`cards.styles.${cardStyle}`)}
              </AppText>
            </View>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.md,
  },
  option: { minHeight: layout.touchTarget, justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: 6, borderRadius: radii.pill },
});
