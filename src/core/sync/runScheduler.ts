import { MINUTE_MS, SECOND_MS } from '../../models/Time';
import type { CancelTimer, Clock } from '../platform/Clock';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export interface RetryRequest {
  /** The server's retry-after. No run starts sooner, whatever asks for one. */
  retryAfterMs: number;
}

export interface RunScheduler {
  /** Resolves after a run that began after this call, or at once during a retry-after. */
  requestRun(): Promise<void>;
  /** A stopped scheduler still runs on request, but starts no timer. */
  start(): void;
  stop(): void;
}

/** Runs `run` once at a time, and retries with exponential backoff when it asks. */
export function createRunScheduler(
  clock: Clock,
  run: () => Promise<RetryRequest | null>,
  maxRetryDelayMs = MAX_RETRY_DELAY_MS,
): RunScheduler {
  let currentRuns: Promise<void> | null = null;
  let isRunRequested = false;
  let isStarted = false;
  let retryCount = 0;
  let earliestRunTime = -Infinity;
  let cancelRetry: CancelTimer | null = null;

  function retryRun(): void {
    // A timer can fire slightly before the monotonic clock reaches its deadline.
    earliestRunTime = -Infinity;
    requestRun();
  }

  function scheduleRetry({ retryAfterMs }: RetryRequest): void {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, maxRetryDelayMs);
    retryCount += 1;
    earliestRunTime = clock.getMonotonicTime() + retryAfterMs;
    if (isStarted) cancelRetry = clock.startTimer(retryRun, Math.max(backoffMs, retryAfterMs));
  }

  function canRun(): boolean {
    return clock.getMonotonicTime() >= earliestRunTime;
  }

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested && canRun()) {
      isRunRequested = false;
      cancelRetry?.();
      const retryRequest = await run();
      if (retryRequest) scheduleRetry(retryRequest);
      else retryCount = 0;
    }
    currentRuns = null;
  }

  function requestRun(): Promise<void> {
    isRunRequested = true;
    // Deferred, so that a request made synchronously by `run` finds `currentRuns` assigned.
    currentRuns ??= Promise.resolve().then(runWhileRequested);
    return currentRuns;
  }

  return {
    requestRun,
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      isRunRequested = false;
      cancelRetry?.();
    },
  };
}
