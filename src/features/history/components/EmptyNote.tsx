import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme';

interface EmptyNoteProps {
  text: string;
}

export function EmptyNote({ text }: EmptyNoteProps): ReactElement {
  return (
    <AppText variant="quote" color="onSurfaceVariant" align="center" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.xxxl },
});
