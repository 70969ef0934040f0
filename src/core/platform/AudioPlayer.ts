export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onFinish(): void;
  /** Playback stopped before the end of the file, for example for a call. */
  onInterruption(): void;
}

/** Plays one file at a time. A method rejects with the code `PLAYBACK_FAILED`. */
export interface AudioPlayer {
  /** `path` is absolute. Nothing else may be playing. */
  startPlayback(path: string, positionMs: number, listener: PlaybackListener): Promise<void>;
  /** Valid between `startPlayback` and `stopPlayback`. */
  seekPlayback(positionMs: number): Promise<void>;
  /** Releases the file and the listener. Also required after playback has ended. */
  stopPlayback(): Promise<void>;
}
