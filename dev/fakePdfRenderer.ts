import type { FileStore } from '../src/core/platform/FileStore';
import type { PdfRenderer } from '../src/core/platform/PdfRenderer';

/** Writes the HTML itself at `outputPath`, so that a test can read what would be printed. */
export function createFakePdfRenderer(fileStore: FileStore): PdfRenderer {
  return { renderPdf: (html, _layout, outputPath) => fileStore.writeText(outputPath, html) };
}
