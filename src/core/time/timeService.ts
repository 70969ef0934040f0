import { type DayKey, MINUTE_MS, SECOND_MS, type Timestamp } from '../../models/Time';
import type { AppLifecycle } from '../platform/AppLifecycle';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { DeviceStore, TimeAnchor } from '../storage/deviceStore';
import { combineSubscriptions, createEmitter, type Unsubscribe } from '../util/emitter';
import { getLocalDayKey } from './wallClock';

/** The monotonic clock is not disciplined by NTP. Uncorrected, its drift would accumulate. */
const MAX_DRIFT_RATIO = 0.0001;
const MAX_JITTER_MS = 500;

/** A server timestamp arrives late by the network latency, so a smaller gap is not an error. */
const MIN_CORRECTION_MS = MINUTE_MS;

export interface TimeService {
  /** The later of device time and last-seen time, which advances with the monotonic clock. */
  getNow(): Timestamp;
  getTimeZone(): string;
  /** Never decreases, even after travelling west across midnight. */
  getTodayKey(): DayKey;
  /** How far `getNow` is ahead of the device clock. */
  getLeadMs(): number;
  /** Returns whether `serverTime` lowered the current time. */
  lowerToServerTime(serverTime: Timestamp): boolean;
  /** `serverTime` has passed, so a current time before it comes from a clock that is behind. */
  raiseToServerTime(serverTime: Timestamp): void;
  /** Calls `listener` every second while started, and on every lifecycle change. */
  subscribe(listener: () => void): Unsubscribe;
  start(): Unsubscribe;
}

interface TimeServiceOptions {
  clock: Clock;
  appLifecycle: AppLifecycle;
  deviceStore: DeviceStore;
}

function projectTime(anchor: TimeAnchor, deviceTime: Timestamp, monotonicTime: number): Timestamp {
  const hasRebooted = monotonicTime < anchor.monotonicTime;
  const elapsedMs = hasRebooted ? monotonicTime : monotonicTime - anchor.monotonicTime;
  const projectedTime = anchor.lastSeenAt + elapsedMs;
  const isDeviceBehind = projectedTime - deviceTime > MAX_JITTER_MS + elapsedMs * MAX_DRIFT_RATIO;
  return isDeviceBehind ? projectedTime : Math.max(deviceTime, anchor.lastSeenAt);
}

export function createTimeService({
  clock,
  appLifecycle,
  deviceStore,
}: TimeServiceOptions): TimeService {
  const ticks = createEmitter();
  let anchor = deviceStore.getItem('timeAnchor');
  let persistedLastSeenAt = -Infinity;
  let latestDayKey = deviceStore.getItem('latestDayKey');

  function setAnchor(lastSeenAt: Timestamp, monotonicTime: number): void {
    anchor = { lastSeenAt, monotonicTime };
    if (Math.abs(lastSeenAt - persistedLastSeenAt) >= SECOND_MS) {
      deviceStore.setItem('timeAnchor', anchor);
      persistedLastSeenAt = lastSeenAt;
    }
  }

  function setLatestDayKey(dayKey: DayKey): DayKey {
    latestDayKey = dayKey;
    deviceStore.setItem('latestDayKey', dayKey);
    return dayKey;
  }

  function getNow(): Timestamp {
    const deviceTime = clock.getDeviceTime();
    const monotonicTime = clock.getMonotonicTime();
    const now = anchor ? projectTime(anchor, deviceTime, monotonicTime) : deviceTime;
    setAnchor(now, monotonicTime);
    return Math.floor(now);
  }

  function getTodayKey(): DayKey {
    const localDayKey = getLocalDayKey(getNow(), clock.getTimeZone());
    return latestDayKey && latestDayKey >= localDayKey
      ? latestDayKey
      : setLatestDayKey(localDayKey);
  }

  function lowerToServerTime(serverTime: Timestamp): boolean {
    const correctedTime = Math.max(serverTime, clock.getDeviceTime());
    if (getNow() - correctedTime < MIN_CORRECTION_MS) return false;
    setAnchor(correctedTime, clock.getMonotonicTime());
    setLatestDayKey(getLocalDayKey(correctedTime, clock.getTimeZone()));
    ticks.emit();
    return true;
  }

  function raiseToServerTime(serverTime: Timestamp): void {
    if (serverTime - getNow() < MIN_CORRECTION_MS) return;
    setAnchor(serverTime, clock.getMonotonicTime());
    ticks.emit();
  }

  function start(): Unsubscribe {
    let cancelTimer: CancelTimer;
    function scheduleTick(): void {
      cancelTimer = clock.startTimer(
        () => {
          scheduleTick();
          ticks.emit();
        },
        SECOND_MS - (getNow() % SECOND_MS),
      );
    }
    scheduleTick();
    return combineSubscriptions(
      () => cancelTimer(),
      appLifecycle.subscribe(() => ticks.emit()),
    );
  }

  return {
    getNow,
    getTimeZone: () => clock.getTimeZone(),
    getTodayKey,
    getLeadMs: () => getNow() - clock.getDeviceTime(),
    lowerToServerTime,
    raiseToServerTime,
    subscribe: ticks.subscribe,
    start,
  };
}
