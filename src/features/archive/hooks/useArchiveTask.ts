import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { ArchiveProgress, TaskOptions } from '../../../core/archive/archiveTypes';
import { getErrorCode } from '../../../core/errors';

type Task<Result> = (options: TaskOptions) => Promise<Result | null>;

type TaskState<Result> =
  | { status: 'idle' }
  /** A system prompt or the file picker is open. */
  | { status: 'starting' }
  | { status: 'running'; progress: ArchiveProgress; isCancelling: boolean }
  | { status: 'finished'; result: Result }
  | { status: 'failed'; error: unknown };

export interface ArchiveTask<Result> {
  state: TaskState<Result>;
  /** A task that is cancelled or resolves null returns to 'idle'. */
  start(task: Task<Result>): void;
  cancel(): void;
  reset(): void;
}

/** Runs one cancellable task, and keeps the screen open while it runs. */
export function useArchiveTask<Result>(): ArchiveTask<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  usePreventRemove(state.status === 'running', () => undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: Task<Result>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let renderedStep = '';

    function onProgress(progress: ArchiveProgress): void {
      // A task reports once per entry, and the screen shows whole percents.
      const step = `${progress.stage} ${Math.floor(progress.fraction * 100)}`;
      if (step === renderedStep) return;
      renderedStep = step;
      setState({ status: 'running', progress, isCancelling: signal.aborted });
    }

    setState({ status: 'starting' });
    try {
      const result = await task({ signal, onProgress });
      setState(result === null ? { status: 'idle' } : { status: 'finished', result });
    } catch (error) {
      const isCancelled = getErrorCode(error) === 'ARCHIVE_CANCELLED';
      setState(isCancelled ? { status: 'idle' } : { status: 'failed', error });
    } finally {
      controllerRef.current = null;
    }
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setState((current) =>
      current.status === 'running' ? { ...current, isCancelling: true } : current,
    );
  }

  return {
    state,
    start(task) {
      runTask(task);
    },
    cancel,
    reset: () => setState({ status: 'idle' }),
  };
}
