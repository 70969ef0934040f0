import type { CoreServices } from '../../coreServices';
import type { TaskOptions } from '../archiveTypes';
import type { ImportCandidate, ImportPreview } from './importTypes';
import { type OpenedArchive, scanArchive } from './scanArchive';

/** Describes what the archive would add, without changing the journal. */
export async function previewImport(
  services: CoreServices,
  archive: OpenedArchive,
  { signal, onProgress }: TaskOptions,
): Promise<Omit<ImportPreview, 'fileName'>> {
  const tally: Omit<ImportPreview, 'fileName' | 'format'> = {
    entryCount: 0,
    mediaCounts: { photo: 0, voice: 0, squope: 0 },
    locationCount: 0,
    dayRange: null,
    duplicateCount: 0,
    issues: [],
  };

  function countCandidate(candidate: ImportCandidate, fraction: number): void {
    if (candidate.isDeleted) return;
    const { dayKey } = candidate;
    const { startDayKey = dayKey, endDayKey = dayKey } = tally.dayRange ?? {};
    tally.dayRange = {
      startDayKey: dayKey < startDayKey ? dayKey : startDayKey,
      endDayKey: dayKey > endDayKey ? dayKey : endDayKey,
    };
    tally.entryCount += 1;
    tally.locationCount += Number(candidate.hasLocation);
    for (const kind of candidate.mediaKinds) tally.mediaCounts[kind] += 1;
    onProgress({ stage: 'reading', fraction });
  }

  const format = await scanArchive(services, archive, {
    signal,
    tally,
    onCandidate: countCandidate,
  });
  return { ...tally, format };
}
