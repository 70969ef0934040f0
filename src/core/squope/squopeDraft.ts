import { v4 as createUuid } from 'uuid';

import type { Timestamp } from '../../models/Time';
import type { CapturedMedia } from '../attachments/attachmentEdits';
import type { EditSession } from '../journal/editSession';
import { deleteTemporaryFiles, type MediaProcessingServices } from '../media/mediaProcessing';
import { type ExportedSquope, exportSquope } from './exportSquope';
import {
  deletePendingRecording,
  listClipPaths,
  type PendingRecording,
  savePendingRecording,
} from './pendingRecordings';
import { storeVideo } from './storeVideo';

/**
 * The files of one recording on their way into an entry. After a rejection a method can be called
 * again, and resumes at the step that failed.
 */
export interface SquopeDraft {
  exportVideo(): Promise<ExportedSquope>;
  attach(): Promise<void>;
  discard(): Promise<void>;
}

interface SquopeDraftOptions {
  /** The camera's temporary files. */
  clipPaths: string[];
  startedAt: Timestamp;
  onExportProgress(progress: number): void;
}

export function createSquopeDraft(
  services: MediaProcessingServices,
  session: EditSession,
  { clipPaths, startedAt, onExportProgress }: SquopeDraftOptions,
): SquopeDraft {
  const { fileStore } = services.dependencies;
  const { entry } = session.getValue();
  const recording: PendingRecording = {
    id: createUuid(),
    entryId: entry.id,
    draft: entry.state === 'draft' ? entry : null,
    startedAt,
    clipCount: clipPaths.length,
  };
  let exportedVideo: ExportedSquope | undefined;
  let storedMedia: CapturedMedia | undefined;

  async function exportVideo(): Promise<ExportedSquope> {
    if (exportedVideo) return exportedVideo;
    await savePendingRecording(fileStore, recording, clipPaths);
    const pendingPaths = listClipPaths(fileStore, recording);
    exportedVideo = await exportSquope(services, pendingPaths, onExportProgress);
    return exportedVideo;
  }

  /** The session retries a failed save, and until one succeeds the clips are the durable copy. */
  function deleteClipsOnceSaved(): void {
    if (session.getValue().saveErrorCode === null) {
      // If this fails, the recovery at the next launch finds the attachment and deletes the clips.
      Promise.allSettled([deletePendingRecording(fileStore, recording.id)]);
      return;
    }
    const unsubscribe = session.subscribe(() => {
      unsubscribe();
      deleteClipsOnceSaved();
    });
  }

  return {
    exportVideo,
    async attach() {
      const video = await exportVideo();
      storedMedia ??= await storeVideo(services, video.path, video);
      const attachment = { ...storedMedia, id: recording.id, entryId: entry.id };
      await session.applyEdit(
        (content) => ({ ...content, attachments: [...content.attachments, attachment] }),
        startedAt,
      );
      deleteClipsOnceSaved();
    },
    async discard() {
      await deletePendingRecording(fileStore, recording.id);
      const exportedPaths = exportedVideo ? [exportedVideo.path] : [];
      await deleteTemporaryFiles(fileStore, [...clipPaths, ...exportedPaths]);
    },
  };
}
