import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { addPhotos, type PhotoSource } from '../../../core/photo/addPhotos';
import type { PermissionStatus } from '../../../core/platform/Permissions';
import { useEditSession } from '../../../hooks/useEditSession';
import { useObservableSelector } from '../../../hooks/useObservable';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface PhotoSourceSheet {
  /** The source whose picker is open or whose photos are being encoded. */
  busySource: PhotoSource | null;
  cameraPermission: PermissionStatus | undefined;
  addFrom(source: PhotoSource): void;
}

export function usePhotoSource(): PhotoSourceSheet {
  const navigation = useNavigation();
  const services = useServices();
  const session = useEditSession();
  const permission = usePermission('camera');
  const { showError } = useToast();
  const isLocked = useObservableSelector(session, (state) => state.isLocked);

  const addition = useMutation({
    async mutationFn(source: PhotoSource) {
      // The picker never checks this permission, and shows a black viewfinder without it.
      if (source === 'camera' && (await permission.requestPermission()) !== 'granted') return 0;
      return addPhotos(services, session, source);
    },
    onError: showError,
  });
  const hasAddedPhotos = addition.isSuccess && addition.data > 0;
  // The picker is presented by this sheet, which therefore outlives it even after the lock.
  const isFinished = hasAddedPhotos || addition.isError || (isLocked && !addition.isPending);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return {
    busySource: addition.isPending ? addition.variables : null,
    cameraPermission: permission.status,
    addFrom: addition.mutate,
  };
}
