import type { AppLockService } from '../appLock/appLockService';
import type { Unsubscribe } from '../util/emitter';
import type { DayRange, PreparedExport, TaskOptions } from './archiveTypes';
import { exportJournal } from './export/exportJournal';
import type { ExportServices } from './export/exportSteps';
import { removeImportBatch } from './import/importBatches';
import type { PendingImport } from './import/importTypes';
import { openImport } from './import/openImport';
import { exportPdf } from './pdf/exportPdf';
import { deleteAllWorkDirectories } from './workDirectory';

/** A task resolves null when the user declines authentication or picks no file. */
export interface ArchiveService {
  exportJournal(options: TaskOptions): Promise<PreparedExport | null>;
  exportPdf(range: DayRange, options: TaskOptions): Promise<PreparedExport | null>;
  openImport(options: TaskOptions): Promise<PendingImport | null>;
  removeImportBatch(batchId: string): Promise<void>;
  start(): Unsubscribe;
}

interface ArchiveServices extends ExportServices {
  appLock: Pick<AppLockService, 'confirmIdentity'>;
}

export function createArchiveService(services: ArchiveServices): ArchiveService {
  async function runAuthenticated(
    runExport: () => Promise<PreparedExport>,
    { onProgress }: TaskOptions,
  ): Promise<PreparedExport | null> {
    const reason = services.translator.t('archive.export.authenticationReason');
    if (!(await services.appLock.confirmIdentity(reason))) return null;
    onProgress({ stage: 'collecting', fraction: 0 });
    return runExport();
  }

  return {
    exportJournal: (options) => runAuthenticated(() => exportJournal(services, options), options),
    exportPdf: (range, options) =>
      runAuthenticated(() => exportPdf(services, range, options), options),
    openImport: (options) => openImport(services, options),
    removeImportBatch: (batchId) => removeImportBatch(services, batchId),
    start() {
      // A terminated export or import leaves journal text behind. The next launch retries a failure.
      Promise.allSettled([deleteAllWorkDirectories(services.dependencies.fileStore)]);
      return () => undefined;
    },
  };
}
