import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { EnrichedTextInputInstance } from 'react-native-enriched-html';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { RichText } from '../../../components/RichText';
import { Screen } from '../../../components/Screen';
import type { TextMark } from '../../../models/RichText';
import { layout, spacing } from '../../../theme';
import { EditableAttachments } from '../../attachments/components/EditableAttachments';
import { ComposerHeader } from '../components/ComposerHeader';
import { ComposerToolbar, TOOLBAR_HEIGHT } from '../components/ComposerToolbar';
import { LeaveDialog } from '../components/LeaveDialog';
import { RichTextEditor } from '../components/RichTextEditor';
import { SaveStatus } from '../components/SaveStatus';
import { useComposerSession } from '../hooks/useComposerSession';

export function ComposerScreen(): ReactElement {
  const { session, isLocked } = useComposerSession();
  const editorRef = useRef<EnrichedTextInputInstance>(null);
  const [activeMarks, setActiveMarks] = useState<TextMark[]>([]);

  return (
    <View style={styles.fill}>
      <Screen isScrollable={false} header={<ComposerHeader session={session} />}>
        <SaveStatus session={session} />
        <KeyboardAwareScrollView
          bottomOffset={TOOLBAR_HEIGHT + spacing.xxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          {isLocked ? (
            <RichText runs={session.getValue().content.bodyRich} selectable />
          ) : (
            <RichTextEditor
              ref={editorRef}
              session={session}
              onChangeActiveMarks={setActiveMarks}
            />
          )}
          <EditableAttachments session={session} />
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
      <LeaveDialog session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: layout.screenMargin },
  blankArea: { flexGrow: 1, minHeight: TOOLBAR_HEIGHT },
});
