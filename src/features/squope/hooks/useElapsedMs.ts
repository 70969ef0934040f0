import { useEffect, useState } from 'react';

import type { CancelTimer } from '../../../core/platform/Clock';
import { MAX_SQUOPE_DURATION_SEC } from '../../../core/squope/geometry';
import { useDependencies } from '../../../hooks/useServices';
import { SECOND_MS } from '../../../models/Time';

export const MAX_DURATION_MS = MAX_SQUOPE_DURATION_SEC * SECOND_MS;

/** Moves the progress ring by less than half a point. */
const TICK_INTERVAL_MS = 100;

/** The length of the recording that began at the monotonic `startTime`, or 0 for null. */
export function useElapsedMs(startTime: number | null): number {
  const { clock } = useDependencies();
  const [currentTime, setCurrentTime] = useState(0);

  useEffect(() => {
    if (startTime === null) return;
    let cancelTimer: CancelTimer;
    function handleTick(): void {
      setCurrentTime(clock.getMonotonicTime());
      cancelTimer = clock.startTimer(handleTick, TICK_INTERVAL_MS);
    }
    handleTick();
    return () => cancelTimer();
  }, [clock, startTime]);

  return startTime === null ? 0 : Math.min(Math.max(currentTime - startTime, 0), MAX_DURATION_MS);
}
