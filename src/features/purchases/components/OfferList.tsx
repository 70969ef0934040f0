import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { spacing } from '../../../theme';
import type { FormattedOffer } from '../services/offers';
import { LoadFailureCard } from './LoadFailureCard';
import { OFFER_CARD_HEIGHT, OfferCard } from './OfferCard';

interface OfferListProps<Item> {
  label: string;
  query: UseQueryResult<Item[]>;
  skeletonCount: number;
  formatOffer: (item: Item) => FormattedOffer;
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (productId: string) => void;
}

export function OfferList<Item>({
  label,
  query,
  skeletonCount,
  formatOffer,
  selectedId,
  disabled,
  onSelect,
}: OfferListProps<Item>): ReactElement {
  if (query.data) {
    return (
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {query.data.map(formatOffer).map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            isSelected={offer.id === selectedId}
            disabled={disabled}
            onPress={() => onSelect(offer.id)}
          />
        ))}
      </View>
    );
  }
  if (query.isError) return <LoadFailureCard error={query.error} onRetry={query.refetch} />;
  return (
    <SkeletonGroup>
      {Array.from({ length: skeletonCount }, (_, index) => (
        <Skeleton key={index} height={OFFER_CARD_HEIGHT} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
