import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SheetLayout } from '../../../components/SheetLayout';
import { spacing } from '../../../theme';
import { PermissionNotice } from '../../permissions/components/PermissionNotice';
import { PhotoSourceOption } from '../components/PhotoSourceOption';
import { usePhotoSource } from '../hooks/usePhotoSource';

export function PhotoSourceScreen(): ReactElement {
  const { t } = useTranslation();
  const { busySource, cameraPermission, addFrom } = usePhotoSource();
  const isCameraRefused = cameraPermission === 'denied' || cameraPermission === 'restricted';

  return (
    <SheetLayout title={t('camera.photo.sourceTitle')}>
      <View style={styles.options}>
        <PhotoSourceOption
          icon="image-multiple-outline"
          label={t('camera.photo.library')}
          isBusy={busySource === 'library'}
          disabled={busySource !== null}
          onPress={() => addFrom('library')}
        />
        <PhotoSourceOption
          icon="camera-outline"
          label={t('camera.photo.camera')}
          isBusy={busySource === 'camera'}
          disabled={busySource !== null || isCameraRefused}
          onPress={() => addFrom('camera')}
        />
      </View>
      {isCameraRefused && <PermissionNotice kind="camera" status={cameraPermission} isCompact />}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('camera.photo.privacyNote')}
      </AppText>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.md },
});
