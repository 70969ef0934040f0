import type { AppLifecycle } from '../core/platform/AppLifecycle';
import type { Clock } from '../core/platform/Clock';
import NativeInksetDevice from './specs/NativeInksetDevice';

export function createNativeClock(lifecycle: AppLifecycle): Clock {
  const getMonotonicTime = () => NativeInksetDevice.getMonotonicTime();

  return {
    getDeviceTime: () => Date.now(),
    getMonotonicTime,
    getTimeZone: () => NativeInksetDevice.getTimeZone(),
    startTimer(callback, delayMs) {
      const deadline = getMonotonicTime() + delayMs;
      let isCancelled = false;
      let timeoutId = setTimeout(fireTimer, delayMs);
      // On iOS, setTimeout targets a wall-clock date, so setting the clock back in the system
      // settings postpones it. Restarting it on return keeps the monotonic deadline.
      const unsubscribe = lifecycle.subscribe((state) => {
        if (state !== 'active' || isCancelled) return;
        clearTimeout(timeoutId);
        timeoutId = setTimeout(fireTimer, Math.max(0, deadline - getMonotonicTime()));
      });

      function cancelTimer() {
        isCancelled = true;
        clearTimeout(timeoutId);
        unsubscribe();
      }

      function fireTimer() {
        unsubscribe();
        callback();
      }

      return cancelTimer;
    },
  };
}
