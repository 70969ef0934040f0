import { createFakeFileStore, type DevFileStore, type FileTree } from '../fakeFileStore';

export const FILE_CACHE_NAME = 'preview-files';

const DIRECTORY_HEADER = 'x-directory';

const toCacheKey = (path: string) => `/files?${new URLSearchParams({ path })}`;

async function loadFiles(cache: Cache): Promise<FileTree> {
  const files: FileTree = new Map();
  await Promise.all(
    (await cache.keys()).map(async (request) => {
      const path = new URL(request.url).searchParams.get('path');
      const response = await cache.match(request);
      if (path === null || !response) return;
      const isDirectory = response.headers.has(DIRECTORY_HEADER);
      files.set(path, isDirectory ? null : new Uint8Array(await response.arrayBuffer()));
    }),
  );
  return files;
}

/** The in-memory file store, mirrored to Cache Storage so that it survives a reload. */
export async function openBrowserFileStore(): Promise<DevFileStore> {
  const cache = await caches.open(FILE_CACHE_NAME);
  const objectUrls = new WeakMap<Uint8Array, string>();

  return createFakeFileStore({
    files: await loadFiles(cache),
    async onChange(path, bytes) {
      if (bytes === undefined) {
        await cache.delete(toCacheKey(path));
      } else {
        const headers: HeadersInit = bytes ? {} : { [DIRECTORY_HEADER]: 'true' };
        await cache.put(toCacheKey(path), new Response(bytes?.slice(), { headers }));
      }
    },
    createUri(_path, bytes) {
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  });
}
