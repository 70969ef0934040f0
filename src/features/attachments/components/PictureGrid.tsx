import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import type { Attachment } from '../../../models/Attachment';
import { spacing } from '../../../theme';
import { PictureTile } from './PictureTile';

const GAP = spacing.sm;

interface PictureGridProps {
  pictures: Attachment[];
}

/** A single picture is full width. Several are thumbnails, to bound memory. */
export function PictureGrid({ pictures }: PictureGridProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const columnCount = pictures.length === 2 || pictures.length === 4 ? 2 : 3;
  const side = Math.floor((width - GAP * (columnCount - 1)) / columnCount);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {pictures.map((picture) => (
        <PictureTile
          key={picture.id}
          attachment={picture}
          variant={pictures.length === 1 ? 'detail' : 'composer'}
          side={width > 0 ? side : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
