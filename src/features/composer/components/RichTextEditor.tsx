import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrichedTextInput, type OnChangeStateEvent } from 'react-native-enriched-html';

import { useToast } from '../../../hooks/useToast';
import { TEXT_MARKS, type TextMark } from '../../../models/RichText';
import { typography, useAppTheme } from '../../../theme';
import type { EditorController } from '../hooks/useEditorController';

const MIN_HEIGHT = 2 * typography.entry.lineHeight;

const STATE_KEYS = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  strike: 'strikeThrough',
} as const satisfies Record<TextMark, keyof OnChangeStateEvent>;

interface RichTextEditorProps {
  controller: EditorController;
  onChangeActiveMarks(marks: TextMark[]): void;
}

export function RichTextEditor({
  controller: { editorRef, initialHtml, recordHtml, setIsFocused },
  onChangeActiveMarks,
}: RichTextEditorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { showToast } = useToast();

  return (
    <EnrichedTextInput
      ref={editorRef}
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
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onChangeHtml={({ nativeEvent }) => recordHtml(nativeEvent.value)}
      onChangeState={({ nativeEvent }) =>
        onChangeActiveMarks(TEXT_MARKS.filter((mark) => nativeEvent[STATE_KEYS[mark]].isActive))
      }
      onPasteImages={() => showToast(t('journal.composer.pastedImage'))}
    />
  );
}
