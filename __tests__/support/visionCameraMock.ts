import type {
  CameraSessionConnection,
  RecorderSettings,
  VideoOutputOptions,
  VideoOutputSettings,
} from 'react-native-vision-camera';

type SessionEvent = 'interruptionStarted' | 'interruptionEnded' | 'error';

function createRecorder(index: number, settings: RecorderSettings, shouldFail: boolean) {
  let callbacks: { onFinished(path: string): void; onError(error: Error): void };
  const recorder = {
    settings,
    filePath: `/tmp/${index}.mov`,
    isRecording: false,
    async startRecording(onFinished: (path: string) => void, onError: (error: Error) => void) {
      if (shouldFail) throw new Error('Cannot Record');
      callbacks = { onFinished, onError };
      recorder.isRecording = true;
    },
    stopRecording: jest.fn(async () => undefined),
    cancelRecording: jest.fn(async () => undefined),
    finish() {
      recorder.isRecording = false;
      callbacks.onFinished(recorder.filePath);
    },
    fail() {
      recorder.isRecording = false;
      callbacks.onError(new Error('Recording Stopped'));
    },
  };
  return recorder;
}

/** The parts of react-native-vision-camera 5 that the adapter uses, as its Swift code behaves. */
export function createVisionCameraMock() {
  const listeners = new Map<SessionEvent, () => void>();
  const recorders: ReturnType<typeof createRecorder>[] = [];
  const videoOutputs: ReturnType<typeof createVideoOutput>[] = [];
  const failingRecorderIndexes = new Set<number>();
  let connections: CameraSessionConnection[] = [];

  function createVideoOutput(options: VideoOutputOptions) {
    const output = {
      options,
      codec: 'h265' as VideoOutputSettings['codec'],
      outputOrientation: 'up',
      async setOutputSettings({ codec }: VideoOutputSettings) {
        if (connections.length === 0) throw new Error('VideoOutput is not yet connected');
        output.codec = codec;
      },
      async createRecorder(settings: RecorderSettings) {
        const index = recorders.length;
        recorders.push(createRecorder(index, settings, failingRecorderIndexes.has(index)));
        return recorders[index];
      },
    };
    return output;
  }

  const createListenerMethod = (event: SessionEvent) => (listener: () => void) => {
    listeners.set(event, listener);
    return { remove: () => listeners.delete(event) };
  };
  const session = {
    configure: jest.fn(async (newConnections: CameraSessionConnection[]) => {
      connections = newConnections;
    }),
    start: jest.fn(),
    stop: jest.fn(),
    addOnInterruptionStartedListener: createListenerMethod('interruptionStarted'),
    addOnInterruptionEndedListener: createListenerMethod('interruptionEnded'),
    addOnErrorListener: createListenerMethod('error'),
  };
  const orientationManager = {
    currentOrientation: 'up',
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  };
  const deviceCombinations = [
    [
      { id: 'back', position: 'back', type: 'wide-angle' },
      { id: 'telephoto', position: 'back', type: 'telephoto' },
    ],
    [
      { id: 'pair-front', position: 'front', type: 'wide-angle' },
      { id: 'pair-back', position: 'back', type: 'wide-angle' },
    ],
  ];

  return {
    factory: {
      supportsMultiCamSessions: true,
      createDeviceFactory: async () => ({
        supportedMultiCamDeviceCombinations: deviceCombinations,
      }),
      createCameraSession: jest.fn(async () => session),
      createOrientationManager: () => orientationManager,
      createPreviewOutput: () => ({}),
      createVideoOutput(options: VideoOutputOptions) {
        videoOutputs.push(createVideoOutput(options));
        return videoOutputs.at(-1);
      },
    },
    session,
    listeners,
    recorders,
    videoOutputs,
    failingRecorderIndexes,
    deviceCombinations,
    orientationManager,
    getConnections: () => connections,
    emit: (event: SessionEvent) => listeners.get(event)?.(),
  };
}
