import { ArchiveScreen } from './screens/ArchiveScreen';
import { ExportJournalScreen } from './screens/ExportJournalScreen';
import { ExportPdfScreen } from './screens/ExportPdfScreen';
import { ImportScreen } from './screens/ImportScreen';

export const archiveRoutes = {
  Archive: { screen: ArchiveScreen },
  ExportJournal: { screen: ExportJournalScreen },
  ExportPdf: { screen: ExportPdfScreen },
  Import: { screen: ImportScreen },
};
