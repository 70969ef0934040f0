import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { EnrichedTextInputInstance } from 'react-native-enriched-html';

import type { EditSession } from '../../../core/journal/editSession';
import { isSameContent } from '../../../core/journal/entryContent';
import {
  convertEditorHtmlToRuns,
  convertRunsToEditorHtml,
} from '../../../core/richText/editorHtml';
import { useToast } from '../../../hooks/useToast';

export interface EditorController {
  /** Holds null once the entry has locked. */
  editorRef: RefObject<EnrichedTextInputInstance | null>;
  initialHtml: string | undefined;
  recordHtml(html: string): void;
  setIsFocused(isFocused: boolean): void;
  /** Ends editing, and resolves when the session has all the text that is on screen. */
  commitText(): Promise<void>;
}

function getSessionHtml(session: EditSession): string | undefined {
  const { bodyRich } = session.getValue().content;
  return bodyRich.length > 0 ? convertRunsToEditorHtml(bodyRich) : undefined;
}

/** The editor is uncontrolled: keystrokes go to the session, and no render writes text back. */
export function useEditorController(session: EditSession): EditorController {
  const { showError } = useToast();
  const editorRef = useRef<EnrichedTextInputInstance>(null);
  const isFocusedRef = useRef(false);
  const [initialHtml] = useState(() => getSessionHtml(session));

  // The keyboard would otherwise cover a sheet that opens above the Composer.
  useFocusEffect(
    useCallback(
      () => () => {
        if (isFocusedRef.current) editorRef.current?.blur();
      },
      [],
    ),
  );

  function recordHtml(html: string): void {
    const { content } = session.getValue();
    const bodyRich = convertEditorHtmlToRuns(html);
    // On iOS the editor also reports its initial value, which is not an edit.
    if (isSameContent(content, { ...content, bodyRich })) return;
    try {
      session.setBody(bodyRich);
    } catch (error) {
      editorRef.current?.setValue(getSessionHtml(session) ?? '');
      showError(error);
    }
  }

  // The editor reports no change while it holds marked text, such as an unconfirmed Japanese
  // phrase or a word with an inline prediction. Losing the focus confirms that text.
  async function commitText(): Promise<void> {
    const editor = editorRef.current;
    if (editor === null || !isFocusedRef.current) return;
    editor.blur();
    await editor.getHTML().then(recordHtml, showError);
  }

  return {
    editorRef,
    initialHtml,
    recordHtml,
    setIsFocused(isFocused) {
      isFocusedRef.current = isFocused;
    },
    commitText,
  };
}
