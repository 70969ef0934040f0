import { basename, join } from 'node:path';
import { json } from 'node:stream/consumers';

import type { Connect, Plugin } from 'vite';

import { PDF_ENDPOINT, type PdfRequest } from '../preview/pdfRequest.mts';
import { launchChromium } from './launchChromium.mts';

/** Stands in for the app bundle. Every request is answered locally, so it is never resolved. */
const BUNDLE_URL = 'http://bundle.invalid/';
const POINTS_PER_INCH = 72;
/** WebKit prints a CSS pixel at 0.8 points, and Chromium at 0.75. */
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;

function toInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

async function printPdf({ html, layout }: PdfRequest, fontDirectory: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false });
    await page.route('**', (route) => {
      const url = route.request().url();
      if (url === BUNDLE_URL) return route.fulfill({ body: html, contentType: 'text/html' });
      if (!url.endsWith('.ttf')) return route.abort();
      return route.fulfill({ path: join(fontDirectory, basename(url)) });
    });
    await page.goto(BUNDLE_URL);
    const vertical = toInches(layout.verticalMargin);
    const horizontal = toInches(layout.horizontalMargin);
    return await page.pdf({
      width: toInches(layout.width),
      height: toInches(layout.height),
      margin: { top: vertical, bottom: vertical, left: horizontal, right: horizontal },
      scale: WEBKIT_PRINT_SCALE,
    });
  } finally {
    await browser.close();
  }
}

/** A page cannot print to a file, so the preview's server prints its PDFs with Chromium. */
export function createPdfPlugin(fontDirectory: string): Plugin {
  function addEndpoint({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(PDF_ENDPOINT, (request, response, next) => {
      // A JSON content type needs a CORS preflight, which keeps other sites from posting here.
      if (request.headers['content-type'] !== 'application/json') return next();
      json(request)
        .then((body) => printPdf(body as PdfRequest, fontDirectory))
        .then((pdf) => response.setHeader('Content-Type', 'application/pdf').end(pdf), next);
    });
  }
  return { name: 'pdf', configureServer: addEndpoint, configurePreviewServer: addEndpoint };
}
