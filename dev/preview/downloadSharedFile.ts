import type { SharedFile } from '../fakeShareSheet';

/** The preview's share target: the browser's downloads. */
export function downloadSharedFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
