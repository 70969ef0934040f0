import { CloudError } from '../src/core/platform/CloudError';
import type { CloudFiles } from '../src/core/platform/CloudFiles';
import type { Observable } from '../src/core/util/observable';
import type { FakeCloudState } from './fakeCloud';
import type { FakeCloudServer } from './fakeCloudServer';
import type { DevFileStore } from './fakeFileStore';

/** A started upload completes when its status is next read while the device is online. */
export function createFakeCloudFiles(
  server: FakeCloudServer,
  state: Observable<FakeCloudState>,
  fileStore: DevFileStore,
): CloudFiles {
  const startedUploads = new Map<string, Uint8Array>();

  function getServerFiles(): Map<string, Uint8Array> {
    const { accountStatus, accountId, isDriveEnabled } = state.getValue();
    if (accountStatus !== 'available' || !isDriveEnabled) {
      throw new CloudError('containerUnavailable', 'the iCloud container is unavailable');
    }
    return server.getAccount(accountId).files;
  }

  function getUploadKey(fileName: string): string {
    return `${state.getValue().accountId}/${fileName}`;
  }

  function waitWhilePaused(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = state.subscribe(resolveIfResumed);
      function resolveIfResumed(): void {
        if (state.getValue().areTransfersPaused) return;
        unsubscribe();
        resolve();
      }
      resolveIfResumed();
    });
  }

  return {
    async startUpload(fileName, sourcePath) {
      getServerFiles();
      startedUploads.set(getUploadKey(fileName), await fileStore.readBytes(sourcePath));
    },

    async getUploadStatus(fileName) {
      const serverFiles = getServerFiles();
      if (serverFiles.has(fileName)) return 'uploaded';
      const bytes = startedUploads.get(getUploadKey(fileName));
      if (!bytes) return 'absent';
      const { isOnline, areTransfersPaused } = state.getValue();
      if (!isOnline || areTransfersPaused) return 'uploading';
      if (server.limits.isStorageFull) {
        throw new CloudError('quotaExceeded', `file ${fileName} exceeds the quota`);
      }
      startedUploads.delete(getUploadKey(fileName));
      serverFiles.set(fileName, bytes);
      return 'uploaded';
    },

    async downloadFile(fileName, destinationPath) {
      await waitWhilePaused();
      const bytes = getServerFiles().get(fileName);
      if (!state.getValue().isOnline) {
        throw new CloudError('networkUnavailable', 'the device is offline');
      }
      if (!bytes) throw new CloudError('fileUnavailable', `file ${fileName} is not in iCloud`);
      await fileStore.writeBytes(destinationPath, bytes);
    },

    async deleteFile(fileName) {
      getServerFiles().delete(fileName);
      startedUploads.delete(getUploadKey(fileName));
    },
  };
}
