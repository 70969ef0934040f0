import { generatePDF, type PDFOptions, type PDFResult } from 'react-native-html-to-pdf';

import { AppError } from '../core/errors';
import type { Clock } from '../core/platform/Clock';
import type { FileStore } from '../core/platform/FileStore';
import type { PdfRenderer } from '../core/platform/PdfRenderer';
import { MINUTE_MS } from '../models/Time';

/** The library never settles when its web view fails to load or its process is terminated. */
const RENDER_TIMEOUT_MS = 3 * MINUTE_MS;

export function createNativePdfRenderer(fileStore: FileStore, clock: Clock): PdfRenderer {
  function generateWithTimeout(options: PDFOptions): Promise<PDFResult> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(
        () => reject(new Error(`generatePDF exceeded ${RENDER_TIMEOUT_MS} ms`)),
        RENDER_TIMEOUT_MS,
      );
      generatePDF(options).then(resolve, reject).finally(cancelTimer);
    });
  }

  return {
    async renderPdf(html, layout, outputPath) {
      try {
        // The base URL is always the app bundle, whose root holds the font files.
        const { filePath } = await generateWithTimeout({
          html,
          width: layout.width,
          height: layout.height,
          paddingLeft: layout.horizontalMargin,
          paddingRight: layout.horizontalMargin,
          paddingTop: layout.verticalMargin,
          paddingBottom: layout.verticalMargin,
          bgColor: '#FFFFFF',
        });
        // The library ignores a failed write, which surfaces here as a missing file.
        await fileStore.moveFile(filePath, outputPath);
      } catch (cause) {
        throw new AppError('PDF_FAILED', `Cannot render ${outputPath}`, { cause });
      }
    },
  };
}
