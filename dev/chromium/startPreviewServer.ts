import { resolve } from 'node:path';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/**
 * Serves a development build of the preview on a free port. One bundle loads several times faster
 * than the dev server's modules, and every test and scene loads it into an empty profile.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  // React reports its warnings only in this mode.
  process.env.NODE_ENV = 'development';
  const { build, preview } = await import('vite');
  const config = {
    configFile: resolve('dev/vite.config.mts'),
    mode: 'development',
    logLevel: 'error',
    build: {
      outDir: resolve('build/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server reported no local URL');
  return { url, close: () => server.close() };
}
