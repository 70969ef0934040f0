import {
  type CameraDevice,
  type CameraSession as LibrarySession,
  type CameraSessionConnection,
  type CameraVideoOutput,
  CommonDynamicRanges,
  CommonResolutions,
  VisionCamera,
} from 'react-native-vision-camera';

import { AppError } from '../core/errors';
import type {
  Camera,
  CameraFeed,
  CameraPosition,
  CameraSession,
  CameraSessionStatus,
} from '../core/platform/Camera';
import { createObservable } from '../core/util/observable';
import { cameraPreviewOutputs } from './cameraPreviewOutputs';
import NativeInksetAudio from './specs/NativeInksetAudio';
import { startCameraRecording } from './startCameraRecording';

/** With 720p, this keeps the hardware cost of a multi-camera session below its limit. */
const FRAME_RATE = 30;

interface CameraStream {
  feed: CameraFeed;
  videoOutput: CameraVideoOutput;
  connection: CameraSessionConnection;
}

/** Resolves a front and a back device that can run together, or null. */
async function findSplitDevices(): Promise<Record<CameraPosition, CameraDevice> | null> {
  if (!VisionCamera.supportsMultiCamSessions) return null;
  const deviceFactory = await VisionCamera.createDeviceFactory();
  for (const devices of deviceFactory.supportedMultiCamDeviceCombinations) {
    const wideAngleDevices = devices.filter((device) => device.type === 'wide-angle');
    const front = wideAngleDevices.find((device) => device.position === 'front');
    const back = wideAngleDevices.find((device) => device.position === 'back');
    if (front && back) return { front, back };
  }
  return null;
}

function createStream(
  position: CameraPosition,
  input: CameraSessionConnection['input'],
  enableAudio: boolean,
): CameraStream {
  const feed = { position };
  const previewOutput = VisionCamera.createPreviewOutput();
  const videoOutput = VisionCamera.createVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    enableAudio,
  });
  cameraPreviewOutputs.set(feed, previewOutput);
  // The same mode on both outputs makes the file match what the user saw.
  const mirrorMode = position === 'front' ? 'on' : 'off';
  const connection: CameraSessionConnection = {
    input,
    outputs: [
      { output: previewOutput, mirrorMode },
      { output: videoOutput, mirrorMode },
    ],
    constraints: [
      // Without the bias, the preview output pulls the format toward the screen's resolution.
      { resolutionBias: videoOutput },
      { fps: FRAME_RATE },
      // The library has no default preference, and the exported H.264 video is 8-bit.
      { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
    ],
  };
  return { feed, videoOutput, connection };
}

async function createStreams(positions: CameraPosition[]): Promise<CameraStream[]> {
  const splitDevices = positions.length > 1 ? await findSplitDevices() : null;
  // The microphone has one port, which only one output can use.
  return positions.map((position, index) =>
    createStream(position, splitDevices?.[position] ?? position, index === 0),
  );
}

function wrapSession(session: LibrarySession, streams: CameraStream[]): CameraSession {
  const status = createObservable<CameraSessionStatus>('running');
  const orientationManager = VisionCamera.createOrientationManager('interface');
  // `currentOrientation` is kept up to date only while updates run.
  orientationManager.startOrientationUpdates(() => undefined);
  const subscriptions = [
    session.addOnInterruptionStartedListener(() => status.setValue('interrupted')),
    session.addOnInterruptionEndedListener(() => status.setValue('running')),
    session.addOnErrorListener(() => status.setValue('failed')),
  ];
  NativeInksetAudio.setIdleTimerDisabled(true);

  return {
    feeds: streams.map(({ feed }) => feed),
    status,
    async startRecording(maxDurationSec) {
      // AVFoundation raises an uncatchable exception for an output without an active connection.
      if (status.getValue() !== 'running') {
        throw new AppError('CAMERA_UNAVAILABLE', `Cannot record in status ${status.getValue()}`);
      }
      const videoOutputs = streams.map(({ videoOutput }) => videoOutput);
      for (const videoOutput of videoOutputs) {
        videoOutput.outputOrientation = orientationManager.currentOrientation ?? 'up';
      }
      try {
        return await startCameraRecording(videoOutputs, maxDurationSec);
      } catch (cause) {
        throw new AppError('CAMERA_UNAVAILABLE', 'Cannot start the video recorders', { cause });
      }
    },
    async close() {
      NativeInksetAudio.setIdleTimerDisabled(false);
      subscriptions.forEach((subscription) => subscription.remove());
      orientationManager.stopOrientationUpdates();
      await session.stop();
      // A stopped session holds its inputs until it is garbage-collected.
      await session.configure([]);
    },
  };
}

async function startSession(positions: CameraPosition[]): Promise<CameraSession> {
  const streams = await createStreams(positions);
  const session = await VisionCamera.createCameraSession(positions.length > 1);
  const cameraSession = wrapSession(session, streams);
  try {
    await session.configure(
      streams.map(({ connection }) => connection),
      { allowHapticsAndSystemSoundsPlayback: true },
    );
    await session.start();
    return cameraSession;
  } catch (error) {
    await cameraSession.close();
    throw error;
  }
}

export function createNativeCamera(): Camera {
  return {
    supportsSplit: async () => (await findSplitDevices()) !== null,
    async openSession(positions) {
      try {
        return await startSession(positions);
      } catch (cause) {
        const message = `Cannot open a camera session for positions ${positions.join(', ')}`;
        throw new AppError('CAMERA_UNAVAILABLE', message, { cause });
      }
    },
  };
}
