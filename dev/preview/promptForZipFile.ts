import type { SelectedFile } from '../fakeDocumentPicker';

/** Opens the browser's file chooser, and resolves null when it is cancelled. */
export async function promptForZipFile(): Promise<SelectedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.zip';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
