import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { isComposerOpen } from '../../../hooks/isComposerOpen';
import { useObservableSelector } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';

/** Calls `onPress` for a pressed reminder, once the app is unlocked, unless the user is writing. */
export function useReminderPresses(onPress: () => void): void {
  const { appLock, reminders } = useServices();
  const isLocked = useObservableSelector(appLock, (state) => state.isLocked);
  const navigation = useNavigation();
  const handlePress = useEffectEvent(() => {
    if (!isComposerOpen(navigation)) onPress();
  });

  useEffect(() => {
    // A modal that opens while the gate is showing would be presented above it.
    if (isLocked) return;
    return reminders.subscribeToPresses(() => handlePress());
  }, [isLocked, reminders]);
}
