import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { CARD_STYLES, type CardStyle } from '../../../models/Settings';
import { spacing } from '../../../theme';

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
  return (
    <View role="radiogroup" aria-label={t('cards.stylePicker')} style={styles.picker}>
      {CARD_STYLES.map((cardStyle) => (
        <Chip
          key={cardStyle}
          role="radio"
          label={t(`cards.styles.${cardStyle}`)}
          isSelected={cardStyle === selectedStyle}
          disabled={disabled}
          onPress={() => onSelect(cardStyle)}
        />
      ))}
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
});
