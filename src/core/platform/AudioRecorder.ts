export interface MeteringSample {
  /** Recorded time, excluding pauses. */
  positionMs: number;
  /** Average power in dBFS, from -160 to 0. */
  levelDb: number;
}

export interface RecordingListener {
  /** Called several times a second. Samples stop without an error if the encoder fails. */
  onSample(sample: MeteringSample): void;
  /** A call or another app took the audio session. Resuming afterwards can overwrite the file. */
  onInterruption(): void;
}

/** Records one file at a time. A method rejects with the code `RECORDING_FAILED`. */
export interface AudioRecorder {
  /** Resolves the path of a new temporary file, which is playable after `stopRecording`. */
  startRecording(listener: RecordingListener): Promise<string>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  /** Succeeds when nothing is being recorded. */
  stopRecording(): Promise<void>;
}
