import { AppError } from '../src/core/errors';
import { createTemporaryPath } from '../src/core/media/mediaProcessing';
import type { AppLifecycle } from '../src/core/platform/AppLifecycle';
import type {
  Camera,
  CameraPosition,
  CameraRecording,
  CameraSessionStatus,
} from '../src/core/platform/Camera';
import type { Clock } from '../src/core/platform/Clock';
import { createObservable, type MutableObservable } from '../src/core/util/observable';
import { SECOND_MS } from '../src/models/Time';
import type { DevFileStore } from './fakeFileStore';
import { encodeStubMedia } from './stubMedia';

export interface FakeCamera extends Camera {
  readonly isSplitSupported: MutableObservable<boolean>;
  /** 'interrupted' is a phone call, and 'failed' also refuses new sessions. */
  readonly status: MutableObservable<CameraSessionStatus>;
  /** The cameras of the open session. */
  readonly openPositions: MutableObservable<CameraPosition[]>;
}

/** Resolves the bytes of a file that the camera at `position` recorded. */
type RenderClip = (position: CameraPosition, durationSec: number) => Promise<Uint8Array>;

/** Like an iPhone held upright: landscape frames with a quarter turn. */
async function renderStubClip(position: CameraPosition, durationSec: number): Promise<Uint8Array> {
  return encodeStubMedia({
    kind: 'video',
    durationSec,
    naturalSize: { width: 1280, height: 720 },
    preferredTransform: { a: 0, b: 1, c: -1, d: 0, tx: 720, ty: 0 },
    subjects: [position],
  });
}

export function createFakeCamera(
  clock: Clock,
  fileStore: DevFileStore,
  lifecycle: AppLifecycle,
  renderClip: RenderClip = renderStubClip,
): FakeCamera {
  const isSplitSupported = createObservable(true);
  const status = createObservable<CameraSessionStatus>('running');
  const openPositions = createObservable<CameraPosition[]>([]);

  // iOS interrupts a capture session for as long as the app is in the background.
  lifecycle.subscribe((state) => {
    if (state === 'background' && status.getValue() === 'running') status.setValue('interrupted');
    if (state === 'active' && status.getValue() === 'interrupted') status.setValue('running');
  });

  function startRecording(positions: CameraPosition[], maxDurationSec: number): CameraRecording {
    const startTime = clock.getMonotonicTime();
    let endRecording: () => void;
    const ended = new Promise<void>((resolve) => {
      endRecording = resolve;
    });
    const cancelTimer = clock.startTimer(() => endRecording(), maxDurationSec * SECOND_MS);
    const unsubscribe = status.subscribe(() => endRecording());

    async function writeClips() {
      await ended;
      cancelTimer();
      unsubscribe();
      const wasInterrupted = status.getValue() !== 'running';
      const elapsedSec = (clock.getMonotonicTime() - startTime) / SECOND_MS;
      const paths: string[] = [];
      for (const position of positions) {
        const path = createTemporaryPath(fileStore, 'mov');
        const bytes = await renderClip(position, Math.min(elapsedSec, maxDurationSec));
        await fileStore.writeBytes(path, bytes);
        paths.push(path);
      }
      return { paths, wasInterrupted };
    }

    return { result: writeClips(), stop: async () => endRecording() };
  }

  return {
    isSplitSupported,
    status,
    openPositions,
    supportsSplit: async () => isSplitSupported.getValue(),
    async openSession(positions) {
      if (openPositions.getValue().length > 0) throw new Error('An earlier session is still open');
      if (status.getValue() === 'failed') {
        throw new AppError('CAMERA_UNAVAILABLE', "status is 'failed'");
      }
      if (positions.length > 1 && !isSplitSupported.getValue()) {
        throw new AppError('CAMERA_UNAVAILABLE', 'isSplitSupported is false');
      }
      openPositions.setValue(positions);
      return {
        feeds: positions.map((position) => ({ position })),
        status,
        async startRecording(maxDurationSec) {
          if (status.getValue() === 'running') return startRecording(positions, maxDurationSec);
          throw new AppError('CAMERA_UNAVAILABLE', `status is '${status.getValue()}'`);
        },
        close: async () => openPositions.setValue([]),
      };
    },
  };
}
