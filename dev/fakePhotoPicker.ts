import { AppError } from '../src/core/errors';
import { createTemporaryPath } from '../src/core/media/mediaProcessing';
import type { Clock } from '../src/core/platform/Clock';
import type { PhotoPicker } from '../src/core/platform/PhotoPicker';
import { createObservable, type MutableObservable } from '../src/core/util/observable';
import type { DevFileStore } from './fakeFileStore';
import { encodeStubMedia } from './stubMedia';

/** 'damagedFirst' selects three files, the first of which is not an image. */
export type PhotoPickerBehavior = 'one' | 'three' | 'damagedFirst' | 'slow' | 'cancel' | 'fail';

export interface FakePhotoPicker extends PhotoPicker {
  readonly behavior: MutableObservable<PhotoPickerBehavior>;
}

/** Resolves the bytes of the photo that the picker returns after `photoIndex` earlier ones. */
type RenderPhoto = (photoIndex: number) => Promise<Uint8Array>;

export const SLOW_PICK_DELAY_MS = 10_000;

async function renderStubPhoto(): Promise<Uint8Array> {
  return encodeStubMedia({
    kind: 'image',
    format: 'heic',
    width: 4032,
    height: 3024,
    hasGps: true,
  });
}

export function createFakePhotoPicker(
  clock: Clock,
  fileStore: DevFileStore,
  renderPhoto: RenderPhoto = renderStubPhoto,
): FakePhotoPicker {
  const behavior = createObservable<PhotoPickerBehavior>('one');
  let photoCount = 0;

  async function pickPhotos(maxCount: number): Promise<string[]> {
    const currentBehavior = behavior.getValue();
    if (currentBehavior === 'cancel') return [];
    if (currentBehavior === 'fail') throw new AppError('MEDIA_UNREADABLE', "behavior is 'fail'");
    if (currentBehavior === 'slow') {
      await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_PICK_DELAY_MS));
    }
    const selectedCount = ['three', 'damagedFirst'].includes(currentBehavior) ? 3 : 1;
    const paths: string[] = [];
    for (let index = 0; index < Math.min(selectedCount, maxCount); index++) {
      const isDamaged = currentBehavior === 'damagedFirst' && index === 0;
      const path = createTemporaryPath(fileStore, 'jpg');
      const bytes = isDamaged ? new Uint8Array(16) : await renderPhoto(photoCount++);
      await fileStore.writeBytes(path, bytes);
      paths.push(path);
    }
    return paths;
  }

  return { behavior, pickFromLibrary: pickPhotos, takePhoto: () => pickPhotos(1) };
}
