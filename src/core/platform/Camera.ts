import type { Observable } from '../util/observable';

export type CameraPosition = 'front' | 'back';

/** Identifies the live picture of one camera of an open session, for `CameraPreview`. */
export interface CameraFeed {
  position: CameraPosition;
}

/** 'interrupted' ends by itself (a call, another app, the background); 'failed' does not. */
export type CameraSessionStatus = 'running' | 'interrupted' | 'failed';

export interface CameraRecordingResult {
  /** Temporary files in the order of `feeds`. Only the first has sound. */
  paths: string[];
  /** True when an error cut the recording short, in which case a file can be unreadable. */
  wasInterrupted: boolean;
}

export interface CameraRecording {
  /** Resolves once every file is closed: after `stop`, the maximum duration or an error. */
  result: Promise<CameraRecordingResult>;
  stop(): Promise<void>;
}

export interface CameraSession {
  feeds: CameraFeed[];
  status: Observable<CameraSessionStatus>;
  startRecording(maxDurationSec: number): Promise<CameraRecording>;
  close(): Promise<void>;
}

/** `openSession` and `startRecording` reject with the `AppError` code `CAMERA_UNAVAILABLE`. */
export interface Camera {
  /** Whether the front and back cameras can record at the same time. */
  supportsSplit(): Promise<boolean>;
  /** Needs the camera and microphone permissions, and every earlier session closed. */
  openSession(positions: CameraPosition[]): Promise<CameraSession>;
}
