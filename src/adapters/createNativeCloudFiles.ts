import { z } from 'zod';

import { type CloudFiles, UPLOAD_STATUSES } from '../core/platform/CloudFiles';
import NativeInksetCloud from './specs/NativeInksetCloud';
import { throwCloudError } from './toCloudError';

const uploadStatusSchema = z.enum(UPLOAD_STATUSES);

export function createNativeCloudFiles(): CloudFiles {
  return {
    startUpload: (fileName, sourcePath) =>
      NativeInksetCloud.startUpload(fileName, sourcePath).catch(throwCloudError),
    getUploadStatus: (fileName) =>
      NativeInksetCloud.getUploadStatus(fileName).then(uploadStatusSchema.parse, throwCloudError),
    downloadFile: (fileName, destinationPath) =>
      NativeInksetCloud.downloadFile(fileName, destinationPath).catch(throwCloudError),
    deleteFile: (fileName) => NativeInksetCloud.deleteFile(fileName).catch(throwCloudError),
  };
}
