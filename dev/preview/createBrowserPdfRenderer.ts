import { AppError } from '../../src/core/errors';
import type { PdfRenderer } from '../../src/core/platform/PdfRenderer';
import type { DevFileStore } from '../fakeFileStore';
import { PDF_ENDPOINT, type PdfRequest } from './pdfRequest.mts';

export function createBrowserPdfRenderer(fileStore: DevFileStore): PdfRenderer {
  return {
    async renderPdf(html, layout, outputPath) {
      const response = await fetch(PDF_ENDPOINT, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html, layout } satisfies PdfRequest),
      });
      if (!response.ok) {
        throw new AppError(
          'PDF_FAILED',
          `${PDF_ENDPOINT} responded with status ${response.status}`,
        );
      }
      await fileStore.writeBytes(outputPath, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
