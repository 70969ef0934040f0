import type { PdfPageLayout } from '../../src/core/platform/PdfRenderer';

export const PDF_ENDPOINT = '/print-pdf';

export interface PdfRequest {
  html: string;
  layout: PdfPageLayout;
}
