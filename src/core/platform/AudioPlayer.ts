export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** The file ended or playback was interrupted. Not called after `stopPlayback`. */
  onEnd(): void;
}

/** Plays one file at a time. A method rejects with the code `PLAYBACK_FAILED`. */
export interface AudioPlayer {
  /** `path` is absolute. Nothing else may be playing. */
  startPlayback(path: string, positionMs: number, listener: PlaybackListener): Promise<void>;
  /** Valid between `startPlayback` and `stopPlayback`. */
  seekPlayback(positionMs: number): Promise<void>;
  /** Releases the file and the listener. Also required after `onEnd`. */
  stopPlayback(): Promise<void>;
}
