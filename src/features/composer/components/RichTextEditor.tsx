import { type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
} from 'react-native-enriched-html';

import type { EditSession } from '../../../core/journal/editSession';
import {
  convertEditorHtmlToRuns,
  convertRunsToEditorHtml,
} from '../../../core/richText/editorHtml';
import { useToast } from '../../../hooks/useToast';
import { TEXT_MARKS, type TextMark } from '../../../models/RichText';
import { typography, useAppTheme } from '../../../theme';

const MIN_HEIGHT = 3 * typography.entry.lineHeight;

const STATE_KEYS = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  strike: 'strikeThrough',
} as const satisfies Record<TextMark, keyof OnChangeStateEvent>;

interface RichTextEditorProps {
  ref: RefObject<EnrichedTextInputInstance | null>;
  session: EditSession;
  onChangeActiveMarks(marks: TextMark[]): void;
}

function getSessionHtml(session: EditSession): string | undefined {
  const { bodyRich } = session.getValue().content;
  return bodyRich.length > 0 ? convertRunsToEditorHtml(bodyRich) : undefined;
}

/** Uncontrolled: keystrokes go to the session, and nothing renders text back into the editor. */
export function RichTextEditor({
  ref,
  session,
  onChangeActiveMarks,
}: RichTextEditorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { showError, showToast } = useToast();
  const [initialHtml] = useState(() => getSessionHtml(session));

  function handleChange(html: string): void {
    try {
      session.setBody(convertEditorHtmlToRuns(html));
    } catch (error) {
      ref.current?.setValue(getSessionHtml(session) ?? '');
      showError(error);
    }
  }

  return (
    <EnrichedTextInput
      ref={ref}
      accessibilityLabel={t('journal.composer.editor')}
      autoFocus
      defaultValue={initialHtml}
      placeholder={t('journal.composer.placeholder')}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionColor={colors.primary}
      scrollEnabled={false}
      linkRegex={null}
      mentionIndicators={[]}
      textShortcuts={[]}
      style={{ ...typography.entry, color: colors.onSurface, minHeight: MIN_HEIGHT }}
      onChangeHtml={({ nativeEvent }) => handleChange(nativeEvent.value)}
      onChangeState={({ nativeEvent }) =>
        onChangeActiveMarks(TEXT_MARKS.filter((mark) => nativeEvent[STATE_KEYS[mark]].isActive))
      }
      onPasteImages={() => showToast(t('journal.composer.pastedImage'))}
    />
  );
}
