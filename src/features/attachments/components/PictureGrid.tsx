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

/** One picture is full width, or two if that is all. The rest are thumbnails, to bound memory. */
export function PictureGrid({ pictures }: PictureGridProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const fullWidthCount = pictures.length === 2 ? 2 : 1;
  const thumbnails = pictures.slice(fullWidthCount);
  const columnCount = thumbnails.length === 2 || thumbnails.length === 4 ? 2 : 3;
  const side = Math.floor((width - GAP * (columnCount - 1)) / columnCount);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {pictures.slice(0, fullWidthCount).map((picture) => (
        <PictureTile key={picture.id} attachment={picture} variant="detail" />
      ))}
      {thumbnails.length > 0 && (
        <View style={[styles.grid, styles.thumbnails]}>
          {thumbnails.map((picture) => (
            <PictureTile
              key={picture.id}
              attachment={picture}
              variant="composer"
              side={width > 0 ? side : undefined}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap' },
});
