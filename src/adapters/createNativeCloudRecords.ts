import { z } from 'zod';

import { CLOUD_ACCOUNT_STATUSES, type CloudRecords } from '../core/platform/CloudRecords';
import { combineSubscriptions } from '../core/util/emitter';
import NativeInksetCloud from './specs/NativeInksetCloud';
import { throwCloudError, toCloudError } from './toCloudError';

const accountStatusSchema = z.enum(CLOUD_ACCOUNT_STATUSES);

export function createNativeCloudRecords(): CloudRecords {
  return {
    getAccountStatus: () =>
      NativeInksetCloud.getAccountStatus().then(accountStatusSchema.parse, throwCloudError),
    fetchAccountId: () => NativeInksetCloud.fetchAccountId().catch(throwCloudError),
    fetchServerTime: () => NativeInksetCloud.fetchServerTime().catch(throwCloudError),
    createZone: () => NativeInksetCloud.createZone().catch(throwCloudError),
    createSubscription: () => NativeInksetCloud.createSubscription().catch(throwCloudError),
    fetchChanges: (changeToken) =>
      NativeInksetCloud.fetchChanges(changeToken).catch(throwCloudError),

    async saveRecords(records) {
      const results = await NativeInksetCloud.saveRecords(records).catch(throwCloudError);
      const failures = results.failures.map((failure) => ({
        name: failure.name,
        error: toCloudError(failure),
      }));
      return { ...results, failures };
    },

    subscribe(listener) {
      const accountEvents = NativeInksetCloud.onAccountChanged(() => listener('accountChanged'));
      const recordEvents = NativeInksetCloud.onRecordsChanged(() => listener('recordsChanged'));
      NativeInksetCloud.observeEvents();
      return combineSubscriptions(
        () => accountEvents.remove(),
        () => recordEvents.remove(),
      );
    },
  };
}
