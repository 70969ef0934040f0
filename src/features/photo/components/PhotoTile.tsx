import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { getTileSize, type PictureTileProps } from '../../../components/pictureTile';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { radii, useAppTheme } from '../../../theme';
import { MediaPlaceholder } from '../../sync/components/MediaPlaceholder';

export function PhotoTile({ attachment, variant, side }: PictureTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { localPath, thumbnailPath } = attachment;
  const { data: uri, isError } = useMediaUri(
    variant === 'detail' ? localPath : (thumbnailPath ?? localPath),
  );
  const frame = [
    getTileSize({ attachment, variant, side }),
    variant === 'detail' ? styles.largeFrame : styles.smallFrame,
    { backgroundColor: colors.surfaceVariant },
  ];

  if (uri === null || isError) return <MediaPlaceholder attachment={attachment} style={frame} />;

  const image = uri && (
    <Image source={{ uri }} style={styles.image} accessibilityIgnoresInvertColors aria-hidden />
  );
  if (variant === 'row') {
    return (
      <View accessible role="img" aria-label={t('camera.photo.label')} style={frame}>
        {image}
      </View>
    );
  }
  return (
    <PressableOpacity
      aria-label={t('camera.photo.view')}
      onPress={() => navigation.navigate('PhotoViewer', { attachment })}
      style={frame}
    >
      {image}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  smallFrame: { borderRadius: radii.tile, overflow: 'hidden' },
  largeFrame: { borderRadius: radii.card, overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
