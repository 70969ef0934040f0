import { useEffect, useEffectEvent } from 'react';

import { useObservableSelector } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';

/** Calls `onPress` for a pressed reminder, once the app is unlocked. */
export function useReminderPresses(onPress: () => void): void {
  const { appLock, reminders } = useServices();
  const isLocked = useObservableSelector(appLock, (state) => state.isLocked);
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    // A modal that opens while the gate is showing would be presented above it.
    if (isLocked) return;
    return reminders.subscribeToPresses(() => handlePress());
  }, [isLocked, reminders]);
}
