import { DOMParser, type Schema } from '@tiptap/pm/model';

import { en } from '../../src/core/i18n/en';

type EditorElement = HTMLElement & { editor: { schema: Schema } };

/**
 * Closes two gaps between the editor's web build and its iOS build: the web build drops the
 * accessibility props, and collapses the spaces of the text that it loads.
 */
export function adaptWebEditor(): void {
  new MutationObserver(() => {
    const element = document.querySelector<EditorElement>('.ProseMirror:not([aria-label])');
    if (!element) return;
    element.setAttribute('role', 'textbox');
    element.setAttribute('aria-multiline', 'true');
    element.setAttribute('aria-label', en.journal.composer.editor);
    for (const rule of DOMParser.fromSchema(element.editor.schema).rules) {
      if ('node' in rule && rule.node === 'paragraph') rule.preserveWhitespace = true;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
