import { type PreviewServer, startPreviewServer } from '../../../dev/chromium/startPreviewServer';

declare global {
  var previewServer: PreviewServer;
}

export default async function startServer() {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
