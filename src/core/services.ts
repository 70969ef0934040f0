import type { i18n } from 'i18next';

import { type AppLockService, createAppLockService } from './appLock/appLockService';
import { type ArchiveService, createArchiveService } from './archive/archiveService';
import { createPurchaseService, type PurchaseService } from './billing/purchaseService';
import { deleteCardFile } from './cards/createCardSharer';
import { type CoreServices, createCoreServices } from './coreServices';
import { createEntryService, type EntryService } from './journal/entryService';
import { purgeErasedData } from './journal/erasure';
import type { Dependencies } from './platform/Dependencies';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { startRecordingRecovery } from './squope/recordingRecovery';
import { openDatabase } from './storage/openDatabase';
import { createSyncService, type SyncService } from './sync/syncService';
import { combineSubscriptions, type Unsubscribe } from './util/emitter';

export interface Services extends CoreServices {
  appLock: AppLockService;
  archive: ArchiveService;
  entries: EntryService;
  purchases: PurchaseService;
  reminders: ReminderService;
  sync: SyncService;
}

/** Opens the journal. Nothing runs in the background until `startServices`. */
export async function openServices(
  dependencies: Dependencies,
  translator: i18n,
): Promise<Services> {
  const database = await openDatabase(dependencies.openSqlConnection);
  try {
    const core = await createCoreServices(dependencies, database, translator);
    const appLock = createAppLockService(core);
    const purchases = createPurchaseService(core);
    const sync = createSyncService(core);
    return {
      ...core,
      appLock,
      archive: createArchiveService({ ...core, appLock, sync }),
      entries: createEntryService({ ...core, isPro: purchases.isPro }),
      purchases,
      reminders: createReminderService(core),
      sync,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export function startServices(services: Services): Unsubscribe {
  // Finishes what a termination interrupted. The next launch retries a failure.
  Promise.allSettled([deleteCardFile(services.dependencies.fileStore), purgeErasedData(services)]);
  const { time, today, media, appLock, archive, purchases, reminders, sync } = services;
  return combineSubscriptions(
    ...[time, today, media, appLock, archive, purchases, reminders, sync].map((service) =>
      service.start(),
    ),
    startRecordingRecovery(services),
  );
}
