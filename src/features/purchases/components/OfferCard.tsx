import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { spacing, useAppTheme } from '../../../theme';
import type { FormattedOffer } from '../services/offers';

export const OFFER_CARD_HEIGHT = 76;

interface OfferCardProps {
  offer: FormattedOffer;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OfferCard({ offer, isSelected, disabled, onPress }: OfferCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { title, detail, price, badge } = offer;
  return (
    <PressableOpacity
      role="radio"
      aria-label={[title, price, badge, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
    >
      <Card style={[styles.card, isSelected && [styles.selected, { borderColor: colors.primary }]]}>
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="button">{title}</AppText>
            {badge !== undefined && <Badge label={badge} tone="editable" />}
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
        <AppText variant="sectionTitle">{price}</AppText>
      </Card>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: OFFER_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  // The padding gives way to the wider border, so that selecting a card moves no text.
  selected: { borderWidth: 2, paddingHorizontal: spacing.lg - 1, paddingVertical: spacing.md - 1 },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
