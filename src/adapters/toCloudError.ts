import { z } from 'zod';

import { CLOUD_ERROR_CODES, CloudError } from '../core/platform/CloudError';
import { SECOND_MS } from '../models/Time';

const nativeErrorSchema = z.object({
  code: z.enum(CLOUD_ERROR_CODES).catch('other'),
  message: z.string(),
  userInfo: z.object({ retryAfterSeconds: z.number().optional() }).nullish(),
});

export function toCloudError(nativeError: unknown): CloudError {
  const { code, message, userInfo } = nativeErrorSchema.parse(nativeError);
  const retryAfterSeconds = userInfo?.retryAfterSeconds;
  const retryAfterMs = retryAfterSeconds === undefined ? null : retryAfterSeconds * SECOND_MS;
  return new CloudError(code, message, retryAfterMs);
}

export function throwCloudError(nativeError: unknown): never {
  throw toCloudError(nativeError);
}
