import { en } from '../../src/core/i18n/en';

/** The editor's web build drops the accessibility props that its iOS build applies. */
export function labelEditor(): void {
  new MutationObserver(() => {
    const editor = document.querySelector('.ProseMirror:not([aria-label])');
    editor?.setAttribute('role', 'textbox');
    editor?.setAttribute('aria-multiline', 'true');
    editor?.setAttribute('aria-label', en.journal.composer.editor);
  }).observe(document.body, { childList: true, subtree: true });
}
