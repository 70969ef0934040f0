/** All lengths are in points. */
export interface PdfPageLayout {
  width: number;
  height: number;
  horizontalMargin: number;
  verticalMargin: number;
}

export interface PdfRenderer {
  /**
   * Writes a PDF at `outputPath`, or rejects with `PDF_FAILED`. A relative URL in `html` resolves
   * to a bundled font file. No other file is readable, so images must be `data:` URIs. CSS
   * backgrounds are not printed.
   */
  renderPdf(html: string, layout: PdfPageLayout, outputPath: string): Promise<void>;
}
