import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { type ErrorCode, getErrorCode } from '../../../core/errors';
import { type Coordinates, createLocation, NO_COORDINATES } from '../../../core/location/location';
import type { PermissionStatus } from '../../../core/platform/Permissions';
import { useEditSession } from '../../../hooks/useEditSession';
import { useObservableSelector } from '../../../hooks/useObservable';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { SECOND_MS } from '../../../models/Time';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export interface PositionLookup {
  coordinates: Coordinates;
  isLocating: boolean;
  errorCode: ErrorCode | null;
  permissionStatus: PermissionStatus | undefined;
  locateDevice(): void;
  clearCoordinates(): void;
}

interface LocationEditor {
  lookup: PositionLookup;
  placeName: string;
  canSave: boolean;
  changePlaceName(placeName: string): void;
  saveAndClose(): void;
  cancelAndClose(): void;
}

/** A typed name is also saved when a swipe or the lock closes the sheet. */
export function useLocationEditor(): LocationEditor {
  const navigation = useNavigation();
  const { dependencies, time } = useServices();
  const session = useEditSession();
  const permission = usePermission('location');
  const { showError } = useToast();
  const [openedAt] = useState(time.getNow);
  const [initialLocation] = useState(session.getValue().content.location);
  const [placeName, setPlaceName] = useState(initialLocation?.placeName ?? '');
  const [coordinates, setCoordinates] = useState<Coordinates>(initialLocation ?? NO_COORDINATES);
  const shouldSaveRef = useRef(false);
  const isLocked = useObservableSelector(session, (state) => state.isLocked);
  const location = createLocation(placeName, coordinates);

  const {
    mutate: locateDevice,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => {
      if ((await permission.requestPermission()) !== 'granted') return;
      setCoordinates(await dependencies.geolocation.getCurrentPosition(POSITION_TIMEOUT_MS));
    },
  });

  useEffect(() => {
    if (initialLocation === null) locateDevice();
  }, [initialLocation, locateDevice]);

  useEffect(() =>
    navigation.addListener('beforeRemove', () => {
      if (!shouldSaveRef.current) return;
      session.applyEdit((content) => ({ ...content, location }), openedAt).catch(showError);
    }),
  );

  useEffect(() => {
    if (isLocked) navigation.goBack();
  }, [isLocked, navigation]);

  function closeSheet(shouldSave: boolean): void {
    shouldSaveRef.current = shouldSave;
    navigation.goBack();
  }

  return {
    lookup: {
      coordinates,
      isLocating: isPending,
      errorCode: error && getErrorCode(error),
      permissionStatus: permission.status,
      locateDevice: () => locateDevice(),
      clearCoordinates: () => setCoordinates(NO_COORDINATES),
    },
    placeName,
    canSave: location !== null || initialLocation !== null,
    changePlaceName(newPlaceName) {
      shouldSaveRef.current = true;
      setPlaceName(newPlaceName);
    },
    saveAndClose: () => closeSheet(true),
    cancelAndClose: () => closeSheet(false),
  };
}
