import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';

interface RemovableRowProps {
  removeLabel: string;
  canRemove: boolean;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableRow({
  removeLabel,
  canRemove,
  onRemove,
  children,
}: RemovableRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {canRemove && (
        <IconButton
          icon="close"
          iconSize={18}
          color="onSurfaceVariant"
          label={removeLabel}
          onPress={onRemove}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  // Aligns the icon, not its touch target, with the screen margin.
  button: { marginRight: -spacing.md },
});
