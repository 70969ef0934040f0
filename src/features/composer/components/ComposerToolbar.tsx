import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { EnrichedTextInputInstance } from 'react-native-enriched-html';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToolbarButton } from '../../../components/ToolbarButton';
import type { EditSession } from '../../../core/journal/editSession';
import { TEXT_MARKS, type TextMark } from '../../../models/RichText';
import { layout, spacing, useAppTheme } from '../../../theme';
import { AttachmentToolbar } from '../../attachments/components/AttachmentToolbar';

export const TOOLBAR_HEIGHT = layout.touchTarget + spacing.sm;

const MARK_CONTROLS = {
  bold: { icon: 'format-bold', toggleMethod: 'toggleBold' },
  italic: { icon: 'format-italic', toggleMethod: 'toggleItalic' },
  underline: { icon: 'format-underline', toggleMethod: 'toggleUnderline' },
  strike: { icon: 'format-strikethrough-variant', toggleMethod: 'toggleStrikeThrough' },
} as const;

interface ComposerToolbarProps {
  session: EditSession;
  editorRef: RefObject<EnrichedTextInputInstance | null>;
  activeMarks: TextMark[];
  isLocked: boolean;
}

/** Rides the keyboard. It stays mounted after the lock, so that a capture in progress can end. */
export function ComposerToolbar({
  session,
  editorRef,
  activeMarks,
  isLocked,
}: ComposerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[
        styles.bar,
        {
          paddingBottom: bottomInset,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {/* Scrolls in a window narrower than its buttons: Slide Over, or Display Zoom. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.column}
        contentContainerStyle={styles.row}
      >
        {TEXT_MARKS.map((mark) => (
          <ToolbarButton
            key={mark}
            icon={MARK_CONTROLS[mark].icon}
            label={t(`journal.composer.${mark}`)}
            isActive={!isLocked && activeMarks.includes(mark)}
            disabled={isLocked}
            onPress={() => editorRef.current?.[MARK_CONTROLS[mark].toggleMethod]()}
          />
        ))}
        <View style={[styles.separator, { backgroundColor: colors.outlineVariant }]} />
        <AttachmentToolbar session={session} />
      </ScrollView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  column: { width: '100%', maxWidth: layout.maxColumnWidth, alignSelf: 'center' },
  row: {
    flexGrow: 1,
    height: TOOLBAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  separator: { width: 1, height: spacing.xxl },
});
