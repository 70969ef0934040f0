import type { i18n } from 'i18next';

import { type AppLockService, createAppLockService } from './appLock/appLockService';
import { createPurchaseService, type PurchaseService } from './billing/purchaseService';
import { type CoreServices, createCoreServices } from './coreServices';
import { createEntryService, type EntryService } from './journal/entryService';
import type { Dependencies } from './platform/Dependencies';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { openDatabase } from './storage/openDatabase';
import { createSyncService, type SyncService } from './sync/syncService';
import { combineSubscriptions, type Unsubscribe } from './util/emitter';

export interface Services extends CoreServices {
  appLock: AppLockService;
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
    const purchases = createPurchaseService(core);
    return {
      ...core,
      appLock: createAppLockService(core),
      entries: createEntryService({ ...core, isPro: purchases.isPro }),
      purchases,
      reminders: createReminderService(core),
      sync: createSyncService(core),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export function startServices(services: Services): Unsubscribe {
  const { time, today, media, appLock, purchases, reminders, sync } = services;
  return combineSubscriptions(
    ...[time, today, media, appLock, purchases, reminders, sync].map((service) => service.start()),
  );
}
