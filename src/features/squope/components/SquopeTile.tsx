import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { getTileSize, type PictureTileProps, TILE_SIDES } from '../../../components/pictureTile';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { spacing, useAppTheme } from '../../../theme';
import { MediaPlaceholder } from '../../sync/components/MediaPlaceholder';
import { getSquopeShape } from '../squopeShape';
import { SquopePlayer } from './SquopePlayer';
import { SquopeThumbnail } from './SquopeThumbnail';

function getFrameStyle({ attachment, variant, side }: PictureTileProps): ViewStyle {
  const size = getTileSize({ attachment, variant, side });
  if (variant === 'composer' && attachment.split) {
    // Spans two columns of the grid and the gap between them.
    const width = 2 * (side ?? TILE_SIDES.composer) + spacing.sm;
    return { ...size, ...getSquopeShape(false), width };
  }
  const isSquare = variant !== 'detail' || attachment.width === attachment.height;
  return { ...size, ...getSquopeShape(isSquare) };
}

export function SquopeTile({ attachment, variant, side }: PictureTileProps): ReactElement {
  const { colors } = useAppTheme();
  const posterPath = attachment.thumbnailPath ?? attachment.localPath;
  const poster = useMediaUri(posterPath);
  // A row never plays, so the poster is all that it needs.
  const { data: uri, isError } = useMediaUri(variant === 'row' ? posterPath : attachment.localPath);
  const posterUri = attachment.thumbnailPath && poster.data;
  const frame = [
    getFrameStyle({ attachment, variant, side }),
    { backgroundColor: colors.surfaceVariant },
  ];

  if (uri === null || isError) return <MediaPlaceholder attachment={attachment} style={frame} />;
  if (uri === undefined) return <View style={frame} />;
  if (variant === 'row') {
    return <SquopeThumbnail attachment={attachment} posterUri={posterUri} style={frame} />;
  }
  return (
    <SquopePlayer
      key={attachment.id}
      uri={uri}
      posterUri={posterUri}
      durationSec={attachment.durationSec ?? 0}
      isSplit={attachment.split}
      isLarge={variant === 'detail'}
      style={frame}
    />
  );
}
