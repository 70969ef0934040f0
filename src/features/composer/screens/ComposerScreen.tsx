import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../../../components/Screen';
import type { TextMark } from '../../../models/RichText';
import { layout, spacing } from '../../../theme';
import { EditableAttachments } from '../../attachments/components/EditableAttachments';
import { EntryText } from '../../entries/components/EntryText';
import { ComposerHeader } from '../components/ComposerHeader';
import { ComposerToolbar, TOOLBAR_HEIGHT } from '../components/ComposerToolbar';
import { LeaveDialog } from '../components/LeaveDialog';
import { RichTextEditor } from '../components/RichTextEditor';
import { SaveStatus } from '../components/SaveStatus';
import { useComposerSession } from '../hooks/useComposerSession';
import { useEditorController } from '../hooks/useEditorController';
import { useScrollOnGrowth } from '../hooks/useScrollOnGrowth';

export function ComposerScreen(): ReactElement {
  const { session, isLocked } = useComposerSession();
  const controller = useEditorController(session);
  const { editorRef } = controller;
  const { scrollViewRef, onSectionLayout } = useScrollOnGrowth();
  const [activeMarks, setActiveMarks] = useState<TextMark[]>([]);

  return (
    <View style={styles.fill}>
      <Screen isScrollable={false} header={<ComposerHeader session={session} />}>
        <SaveStatus session={session} />
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={TOOLBAR_HEIGHT + spacing.xxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          {isLocked ? (
            <EntryText runs={session.getValue().content.bodyRich} />
          ) : (
            <RichTextEditor controller={controller} onChangeActiveMarks={setActiveMarks} />
          )}
          <View onLayout={onSectionLayout}>
            <EditableAttachments session={session} />
          </View>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.blankArea}
            onPress={() => editorRef.current?.focus()}
          />
        </KeyboardAwareScrollView>
      </Screen>
      <ComposerToolbar
        session={session}
        editorRef={editorRef}
        activeMarks={activeMarks}
        isLocked={isLocked}
      />
      <LeaveDialog session={session} commitText={controller.commitText} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: layout.screenMargin },
  blankArea: { flexGrow: 1, minHeight: TOOLBAR_HEIGHT },
});
