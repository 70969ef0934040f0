import type { Timestamp } from '../../models/Time';

export type CancelTimer = () => void;

export interface Clock {
  /** The wall clock, which the user can set. Product rules use `TimeService.getNow`. */
  getDeviceTime(): Timestamp;
  /** Milliseconds since boot, including sleep. */
  getMonotonicTime(): number;
  /** An IANA time zone identifier. */
  getTimeZone(): string;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
