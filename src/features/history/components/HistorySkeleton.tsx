import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { layout } from '../../../theme';

export function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={40} width={200} />
      <Skeleton height={280} />
      <Skeleton height={72} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: layout.screenMargin },
});
