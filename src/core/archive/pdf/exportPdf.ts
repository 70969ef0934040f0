import type { Attachment } from '../../../models/Attachment';
import type { Entry } from '../../../models/Entry';
import { AppError, getErrorCode } from '../../errors';
import { IS_VISIBLE } from '../../journal/entryRepository';
import type { ArchiveIssue, DayRange, PreparedExport, TaskOptions } from '../archiveTypes';
import { throwIfAborted } from '../cancellation';
import { createEntryLabels } from '../export/entryLabels';
import {
  createPreparedExport,
  type ExportServices,
  fetchAttachmentFiles,
} from '../export/exportSteps';
import { forEachEntry } from '../export/forEachEntry';
import { runInWorkDirectory } from '../workDirectory';
import { type PdfImages, renderDocumentHtml, renderEntryHtml } from './pdfHtml';
import { measurePdfRange } from './pdfRange';
import { PDF_PAGE_LAYOUT } from './pdfStyles';

/** The images of a document share this many pixels, which keeps its HTML under about 50 MB. */
const TOTAL_PIXEL_BUDGET = 200_000_000;
/** About 300 dpi at the largest printed size. */
const MAX_IMAGE_SIDE_PX = 1400;
const MAX_HTML_LENGTH = 80_000_000;
/** The share of the progress that collecting takes; rendering reports none of its own. */
const COLLECTING_SHARE = 0.85;

function getImageSidePx(imageCount: number): number {
  return Math.min(MAX_IMAGE_SIDE_PX, Math.floor(Math.sqrt(TOTAL_PIXEL_BUDGET / imageCount)));
}

/** Renders the entries of `range`, oldest first, as an A4 document with a cover. */
export async function exportPdf(
  services: ExportServices,
  range: DayRange,
  { signal, onProgress }: TaskOptions,
): Promise<PreparedExport> {
  const { database, media } = services;
  const { fileStore, mediaProcessor, pdfRenderer } = services.dependencies;
  const { entryCount, imageCount, isTooLarge } = await measurePdfRange(database, range);
  if (isTooLarge) {
    throw new AppError(
      'PDF_TOO_LARGE',
      `entryCount ${entryCount} or imageCount ${imageCount} is over its limit`,
    );
  }
  const labels = createEntryLabels(services);
  const issues: ArchiveIssue[] = [];

  async function encodeImage(
    attachment: Attachment,
    dayKey: string,
    scratchPath: string,
  ): Promise<string | null> {
    const { kind: mediaKind, localPath, thumbnailPath } = attachment;
    const imagePath = mediaKind === 'photo' ? localPath : thumbnailPath;
    const files = await fetchAttachmentFiles(services, attachment, signal);
    const imageFile = files.find(({ name }) => name === imagePath);
    if (!imageFile) {
      issues.push({ reason: 'unavailableMedia', dayKey, mediaKind });
      return null;
    }
    try {
      await mediaProcessor.encodeJpeg(
        media.getAbsolutePath(imageFile.name),
        scratchPath,
        getImageSidePx(imageCount),
      );
    } catch (error) {
      if (getErrorCode(error) !== 'MEDIA_UNREADABLE') throw error;
      issues.push({ reason: 'unreadableMedia', dayKey, mediaKind });
      return null;
    }
    return fileStore.readBase64(scratchPath);
  }

  async function encodeImages(entry: Entry, scratchPath: string): Promise<PdfImages> {
    const images: PdfImages = new Map();
    for (const attachment of entry.attachments.filter(({ kind }) => kind !== 'voice')) {
      throwIfAborted(signal);
      const image = await encodeImage(attachment, entry.dayKey, scratchPath);
      if (image !== null) images.set(attachment.id, image);
    }
    return images;
  }

  async function collectEntriesHtml(scratchPath: string): Promise<string[]> {
    const entriesHtml: string[] = [];
    let htmlLength = 0;
    let previousDayKey = '';
    await forEachEntry(database, { ...range, condition: IS_VISIBLE }, async (entry) => {
      throwIfAborted(signal);
      const images = await encodeImages(entry, scratchPath);
      const html = renderEntryHtml(entry, entry.dayKey !== previousDayKey, images, labels);
      htmlLength += html.length;
      if (htmlLength > MAX_HTML_LENGTH) {
        throw new AppError('PDF_TOO_LARGE', `htmlLength ${htmlLength} exceeds ${MAX_HTML_LENGTH}`);
      }
      entriesHtml.push(html);
      previousDayKey = entry.dayKey;
      const fraction = COLLECTING_SHARE * Math.min(1, entriesHtml.length / entryCount);
      onProgress({ stage: 'collecting', fraction });
    });
    return entriesHtml;
  }

  return runInWorkDirectory(fileStore, async (workDirectory) => {
    const fileName = `Inkset-${range.startDayKey}-to-${range.endDayKey}.pdf`;
    const entriesHtml = await collectEntriesHtml(`${workDirectory}/image.jpg`);
    onProgress({ stage: 'rendering', fraction: COLLECTING_SHARE });
    const html = renderDocumentHtml(entriesHtml, range, labels);
    await pdfRenderer.renderPdf(html, PDF_PAGE_LAYOUT, `${workDirectory}/${fileName}`);
    throwIfAborted(signal);
    return createPreparedExport(services, {
      workDirectory,
      fileName,
      mimeType: 'application/pdf',
      entryCount: entriesHtml.length,
      issues,
    });
  });
}
