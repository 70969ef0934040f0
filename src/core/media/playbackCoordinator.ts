import { createTaskQueue } from '../util/taskQueue';

export type ReleasePlayback = () => void;

/** The players and recorders share one audio session, so only one of them runs at a time. */
export interface PlaybackCoordinator {
  /** Stops the current holder, then registers `stop`, which the next claim calls. */
  claimPlayback(stop: () => Promise<void> | void): Promise<ReleasePlayback>;
}

export function createPlaybackCoordinator(): PlaybackCoordinator {
  const { runTask } = createTaskQueue();
  let currentHolder: { stop: () => Promise<void> | void } | null = null;

  return {
    claimPlayback: (stop) =>
      runTask(async () => {
        const previousHolder = currentHolder;
        currentHolder = null;
        await previousHolder?.stop();
        const holder = { stop };
        currentHolder = holder;
        return () => {
          if (currentHolder === holder) currentHolder = null;
        };
      }),
  };
}
