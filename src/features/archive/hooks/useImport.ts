import type { ImportSummary, PendingImport } from '../../../core/archive/import/importTypes';
import { useServices } from '../../../hooks/useServices';
import { type ArchiveTask, useArchiveTask } from './useArchiveTask';
import { useDiscardOnUnmount } from './useDiscardOnUnmount';

interface ImportFlow {
  inspection: ArchiveTask<PendingImport>;
  addition: ArchiveTask<ImportSummary>;
  chooseFile(): void;
  addToJournal(): void;
}

export function useImport(): ImportFlow {
  const { archive } = useServices();
  const inspection = useArchiveTask<PendingImport>();
  const addition = useArchiveTask<ImportSummary>();
  const pendingImport = inspection.state.status === 'finished' ? inspection.state.result : null;
  useDiscardOnUnmount(pendingImport);

  return {
    inspection,
    addition,
    chooseFile: () => inspection.start(archive.openImport),
    addToJournal() {
      if (!pendingImport) return;
      addition.start(async (options) => {
        const summary = await pendingImport.addToJournal(options);
        // Deletes the extracted files while the summary is still on screen.
        inspection.reset();
        return summary;
      });
    },
  };
}
