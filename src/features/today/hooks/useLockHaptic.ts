import { useEffect } from 'react';

import { useServices } from '../../../hooks/useServices';
import { SECOND_MS } from '../../../models/Time';

/** A lock that passed earlier than this, while the app was in the background, stays silent. */
const MAX_DELAY_MS = 5 * SECOND_MS;

/** Plays one haptic at the moment that today closes. */
export function useLockHaptic(): void {
  const { today, time, dependencies } = useServices();

  useEffect(() => {
    let wasClosed = today.getValue().isClosed;
    return today.subscribe(({ isClosed, lockAt }) => {
      if (isClosed && !wasClosed && time.getNow() - lockAt < MAX_DELAY_MS) {
        dependencies.haptics.playHaptic('impact');
      }
      wasClosed = isClosed;
    });
  }, [today, time, dependencies]);
}
