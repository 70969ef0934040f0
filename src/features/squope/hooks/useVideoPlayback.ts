import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ReleasePlayback } from '../../../core/media/playbackCoordinator';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** While 'stopped', no native player is mounted. */
export type VideoStatus = 'stopped' | 'playing' | 'paused';

interface VideoPlayback {
  status: VideoStatus;
  positionSec: number;
  setPositionSec(positionSec: number): void;
  play(): void;
  pause(): void;
  stop(): void;
}

/** Stops when something else plays or the screen loses focus, and pauses when the app does. */
export function useVideoPlayback(): VideoPlayback {
  const { playback, dependencies } = useServices();
  const { showError } = useToast();
  const [status, setStatus] = useState<VideoStatus>('stopped');
  const [positionSec, setPositionSec] = useState(0);
  const releasePlayback = useRef<ReleasePlayback | null>(null);

  const stop = useCallback(() => {
    releasePlayback.current?.();
    releasePlayback.current = null;
    setStatus('stopped');
    setPositionSec(0);
  }, []);

  const pause = useCallback(
    () => setStatus((current) => (current === 'playing' ? 'paused' : current)),
    [],
  );

  const play = useCallback(() => {
    async function claimAndPlay(): Promise<void> {
      releasePlayback.current ??= await playback.claimPlayback(stop);
      setStatus('playing');
    }
    claimAndPlay().catch(showError);
  }, [playback, showError, stop]);

  useFocusEffect(useCallback(() => stop, [stop]));

  // The native player would resume by itself on returning, even behind the app lock.
  useEffect(
    () => dependencies.appLifecycle.subscribe((state) => state !== 'active' && pause()),
    [dependencies, pause],
  );

  return { status, positionSec, setPositionSec, play, pause, stop };
}
