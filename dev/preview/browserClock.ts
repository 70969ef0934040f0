import { type Duration, milliseconds } from 'date-fns';

import type { FakeClock } from '../fakeClock';

const OFFSET_KEY = 'preview.clockOffsetMs';
const TIME_ZONE_KEY = 'preview.timeZone';

export type BrowserClock = Omit<FakeClock, 'reboot'>;

interface Timer {
  dueAt: number;
  callback(): void;
  timeoutId?: number;
}

/** The browser's clock and zone, with overrides that survive a reload. A reload is a reboot. */
export function createBrowserClock(): BrowserClock {
  const timers = new Set<Timer>();
  const browserTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));
  let skippedMs = 0;

  const getDeviceTime = () => Date.now() + offsetMs;
  const getMonotonicTime = () => performance.now() + skippedMs;

  function shiftDeviceTime(durationMs: number): void {
    offsetMs += durationMs;
    localStorage.setItem(OFFSET_KEY, String(offsetMs));
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timer.timeoutId = window.setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.ceil(timer.dueAt - getMonotonicTime()),
    );
  }

  function advanceTime(duration: Duration | number): void {
    const durationMs = typeof duration === 'number' ? duration : milliseconds(duration);
    if (durationMs < 0) throw new Error(`duration must not be negative, received ${durationMs} ms`);
    shiftDeviceTime(durationMs);
    skippedMs += durationMs;
    [...timers].sort((first, second) => first.dueAt - second.dueAt).forEach(scheduleTimer);
  }

  return {
    getDeviceTime,
    getMonotonicTime,
    getTimeZone: () => localStorage.getItem(TIME_ZONE_KEY) ?? browserTimeZone,
    startTimer(callback, delayMs) {
      const timer: Timer = { dueAt: getMonotonicTime() + delayMs, callback };
      timers.add(timer);
      scheduleTimer(timer);
      return () => {
        clearTimeout(timer.timeoutId);
        timers.delete(timer);
      };
    },
    advanceTime,
    advanceTo: (isoTime) => advanceTime(Date.parse(isoTime) - getDeviceTime()),
    setDeviceTime: (isoTime) => shiftDeviceTime(Date.parse(isoTime) - getDeviceTime()),
    setTimeZone: (timeZone) => localStorage.setItem(TIME_ZONE_KEY, timeZone),
  };
}
