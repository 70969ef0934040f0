import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { CARD_SIZE } from '../../../core/cards/cardGeometry';
import { layout, spacing } from '../../../theme';

const CARD_SCALE = 0.42;

export function ShareCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={CARD_SIZE.width * CARD_SCALE} height={CARD_SIZE.height * CARD_SCALE} />
      <Skeleton width="70%" height={spacing.xxxl} />
      <Skeleton height={2 * layout.buttonHeight} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center' },
});
