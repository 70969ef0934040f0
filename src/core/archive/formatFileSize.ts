import type { TFunction } from 'i18next';

/** In decimal units, as the Files app shows them. */
export function formatFileSize(sizeBytes: number, t: TFunction): string {
  const roundToTenth = (value: number) => Math.round(value * 10) / 10;
  if (sizeBytes >= 1e9)
    return t('archive.fileSize.gigabytes', { size: roundToTenth(sizeBytes / 1e9) });
  if (sizeBytes >= 1e6)
    return t('archive.fileSize.megabytes', { size: roundToTenth(sizeBytes / 1e6) });
  return t('archive.fileSize.kilobytes', { size: Math.ceil(sizeBytes / 1e3) });
}
