import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { CARD_SIZE } from '../../../core/cards/cardGeometry';
import { layout, spacing } from '../../../theme';

const CARD_HEIGHT_RATIO = 0.52;

export function ShareCardSkeleton(): ReactElement {
  const cardHeight = useWindowDimensions().height * CARD_HEIGHT_RATIO;

  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={(cardHeight * CARD_SIZE.width) / CARD_SIZE.height} height={cardHeight} />
      <Skeleton width="70%" height={spacing.xxxl} />
      <Skeleton height={2 * layout.buttonHeight} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center' },
});
