import { resolve } from 'node:path';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/**
 * Serves a build of the preview on a free port. One bundle loads several times faster than the dev
 * server's modules. React reports warnings only in 'development' mode, and is much slower in it.
 */
export async function startPreviewServer(
  mode: 'development' | 'production' = 'development',
): Promise<PreviewServer> {
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const config = {
    configFile: resolve('dev/vite.config.mts'),
    mode,
    logLevel: 'error',
    build: {
      outDir: resolve(`build/preview-${mode}`),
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
