import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from './useServices';

/** The data is null when `localPath` is null or its file is not on this device. */
export function useMediaUri(localPath: string | null): UseQueryResult<string | null> {
  const { media, dependencies } = useServices();
  return useQuery({
    queryKey: ['media', 'uri', localPath],
    queryFn: async () => {
      if (localPath === null) return null;
      const path = media.getAbsolutePath(localPath);
      const fileInfo = await dependencies.fileStore.getFileInfo(path);
      return fileInfo && dependencies.fileStore.getFileUri(path);
    },
  });
}
