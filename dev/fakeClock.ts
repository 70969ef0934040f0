import { type Duration, milliseconds } from 'date-fns';

import type { Clock } from '../src/core/platform/Clock';

export interface FakeClock extends Clock {
  /** Lets time pass in one step, as device sleep does, then fires each timer that became due. */
  advanceTime(duration: Duration | number): void;
  /** Lets time pass until the device clock reads `isoTime`. */
  advanceTo(isoTime: string): void;
  /** Changes the wall clock as the user would. No time passes. */
  setDeviceTime(isoTime: string): void;
  setTimeZone(timeZone: string): void;
  /** Restarts the monotonic clock. */
  reboot(): void;
}

interface Timer {
  dueAt: number;
  callback(): void;
}

export function createFakeClock(isoTime: string, initialTimeZone: string): FakeClock {
  const timers = new Set<Timer>();
  let deviceTime = Date.parse(isoTime);
  let monotonicTime = 1_000_000;
  let timeZone = initialTimeZone;

  function advanceTime(duration: Duration | number): void {
    const durationMs = typeof duration === 'number' ? duration : milliseconds(duration);
    deviceTime += durationMs;
    monotonicTime += durationMs;
    const dueTimers = [...timers]
      .filter((timer) => timer.dueAt <= monotonicTime)
      .sort((first, second) => first.dueAt - second.dueAt);
    for (const timer of dueTimers) {
      // An earlier callback can cancel a later timer.
      if (timers.delete(timer)) timer.callback();
    }
  }

  return {
    getDeviceTime: () => deviceTime,
    getMonotonicTime: () => monotonicTime,
    getTimeZone: () => timeZone,
    startTimer(callback, delayMs) {
      const timer = { dueAt: monotonicTime + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime,
    advanceTo: (targetTime) => advanceTime(Date.parse(targetTime) - deviceTime),
    setDeviceTime(newTime) {
      deviceTime = Date.parse(newTime);
    },
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
    reboot() {
      timers.forEach((timer) => (timer.dueAt -= monotonicTime));
      monotonicTime = 0;
    },
  };
}
