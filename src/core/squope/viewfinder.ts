import { AppError } from '../errors';
import type { PlaybackCoordinator } from '../media/playbackCoordinator';
import type {
  Camera,
  CameraFeed,
  CameraPosition,
  CameraRecording,
  CameraSession,
  CameraSessionStatus,
} from '../platform/Camera';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservableState, type Observable } from '../util/observable';
import { createTaskQueue } from '../util/taskQueue';
import { MAX_SQUOPE_DURATION_SEC } from './geometry';

export interface ViewfinderState {
  status: 'closed' | 'opening' | CameraSessionStatus;
  /** The only camera, or the left one in Split. */
  position: CameraPosition;
  isSplit: boolean;
  supportsSplit: boolean;
  feeds: CameraFeed[];
}

/** Holds at most one camera session. Methods run in call order, and failures set the status. */
export interface Viewfinder extends Observable<ViewfinderState> {
  open(): Promise<void>;
  close(): Promise<void>;
  /** Changes the camera, or swaps the halves in Split. */
  flip(): Promise<void>;
  toggleSplit(): Promise<void>;
  /** Rejects with CAMERA_UNAVAILABLE. */
  startRecording(): Promise<CameraRecording>;
}

const OPPOSITE_POSITIONS = { front: 'back', back: 'front' } as const;

export function createViewfinder(camera: Camera, playback: PlaybackCoordinator): Viewfinder {
  const { getValue, updateState, subscribe } = createObservableState<ViewfinderState>({
    status: 'closed',
    position: 'front',
    isSplit: false,
    supportsSplit: false,
    feeds: [],
  });
  const { runTask } = createTaskQueue();
  let current: { session: CameraSession; unsubscribe: Unsubscribe } | null = null;

  async function closeSession(): Promise<void> {
    const previous = current;
    current = null;
    previous?.unsubscribe();
    await previous?.session.close();
  }

  async function openSession(): Promise<void> {
    updateState({ supportsSplit: await camera.supportsSplit() });
    const { position, isSplit } = getValue();
    // The session takes the microphone. Its screen is modal, so nothing can claim it back.
    const releasePlayback = await playback.claimPlayback(() => undefined);
    const session = await camera.openSession(
      isSplit ? [position, OPPOSITE_POSITIONS[position]] : [position],
    );
    const unsubscribeStatus = session.status.subscribe((status) => updateState({ status }));
    current = { session, unsubscribe: combineSubscriptions(unsubscribeStatus, releasePlayback) };
    updateState({ status: session.status.getValue(), feeds: session.feeds });
  }

  function replaceSession(
    status: 'opening' | 'closed',
    getChanges: (state: ViewfinderState) => Partial<ViewfinderState> = () => ({}),
  ): Promise<void> {
    return runTask(async () => {
      updateState({ ...getChanges(getValue()), status, feeds: [] });
      try {
        await closeSession();
        if (status === 'opening') await openSession();
      } catch {
        updateState({ status: 'failed' });
      }
    });
  }

  return {
    getValue,
    subscribe,
    open: () => replaceSession('opening'),
    close: () => replaceSession('closed'),
    flip: () =>
      replaceSession('opening', ({ position }) => ({ position: OPPOSITE_POSITIONS[position] })),
    toggleSplit: () => replaceSession('opening', ({ isSplit }) => ({ isSplit: !isSplit })),
    startRecording: () =>
      runTask(async () => {
        if (current) return current.session.startRecording(MAX_SQUOPE_DURATION_SEC);
        throw new AppError('CAMERA_UNAVAILABLE', `the viewfinder's status is ${getValue().status}`);
      }),
  };
}
