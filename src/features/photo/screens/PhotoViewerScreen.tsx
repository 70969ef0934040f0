import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { getFittedSize } from '../../../core/photo/zoom';
import { useMediaUri } from '../../../hooks/useMediaUri';
import type { Attachment } from '../../../models/Attachment';
import { DarkThemeScope, fixedColors, spacing } from '../../../theme';
import { MediaPlaceholder } from '../../sync/components/MediaPlaceholder';
import { usePhotoZoom } from '../hooks/usePhotoZoom';

type PhotoViewerScreenProps = StaticScreenProps<{ attachment: Attachment }>;

export function PhotoViewerScreen({ route }: PhotoViewerScreenProps): ReactElement {
  const { attachment } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const viewport = useWindowDimensions();
  const { data: uri, isError } = useMediaUri(attachment.localPath);
  const fittedSize = getFittedSize(attachment, viewport);
  const closeViewer = () => navigation.goBack();
  const { gesture, zoomStyle, isZoomed, toggleZoom } = usePhotoZoom(
    fittedSize,
    viewport,
    closeViewer,
  );

  return (
    <DarkThemeScope>
      <View style={styles.screen}>
        <GestureDetector gesture={gesture}>
          <View style={styles.viewport} collapsable={false}>
            {uri && (
              <Animated.View
                accessible
                role="img"
                aria-label={t('camera.photo.label')}
                style={zoomStyle}
              >
                <Image
                  source={{ uri }}
                  style={fittedSize}
                  accessibilityIgnoresInvertColors
                  aria-hidden
                />
              </Animated.View>
            )}
            {(uri === null || isError) && (
              <MediaPlaceholder attachment={attachment} style={fittedSize} />
            )}
          </View>
        </GestureDetector>
        <View style={[styles.controls, { top: insets.top + spacing.xs }]}>
          <IconButton icon="close" fill="surface" label={t('ui.close')} onPress={closeViewer} />
          {uri && (
            <IconButton
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              fill="surface"
              label={t(isZoomed ? 'camera.photo.zoomOut' : 'camera.photo.zoomIn')}
              onPress={toggleZoom}
            />
          )}
        </View>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
