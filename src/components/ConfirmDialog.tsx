import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Dialog from 'react-native-dialog';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { TextField } from './TextField';

const MAX_HEIGHT_RATIO = 0.8;
const MAX_HEIGHT_RATIO_ABOVE_KEYBOARD = 0.58;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null omits the button, for a notice with one action. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  input?: { label: string; value: string; onChangeText: (text: string) => void; error?: string };
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  input,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  // The library keeps its Modal presented during a 300 ms fade, and iOS refuses to present another
  // view controller meanwhile. Unmounting dismisses it at once, so `onConfirm` can navigate.
  if (!visible) return null;

  const maxHeightRatio = input ? MAX_HEIGHT_RATIO_ABOVE_KEYBOARD : MAX_HEIGHT_RATIO;
  const requestClose = () => {
    if (!isBusy) onCancel();
  };

  return (
    <Dialog.Container
      visible
      onBackdropPress={requestClose}
      onRequestClose={requestClose}
      keyboardVerticalOffset={spacing.md}
      contentStyle={[styles.container, styles.transparent]}
      blurStyle={styles.transparent}
      headerStyle={styles.emptyHeader}
    >
      <DialogCard
        onAccessibilityEscape={requestClose}
        style={{ maxHeight: height * maxHeightRatio }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.group}
        >
          <AppText variant="sectionTitle" role="heading" align="center">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="onSurfaceVariant" align="center">
              {message}
            </AppText>
          )}
        </ScrollView>
        {input && (
          <TextField
            {...input}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="done"
          />
        )}
        <View style={styles.group}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isCompact
            isBusy={isBusy}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('ui.cancel')}
              variant="secondary"
              isCompact
              disabled={isBusy}
              onPress={onCancel}
            />
          )}
        </View>
      </DialogCard>
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  container: { width: 320, padding: 0, overflow: 'visible' },
  transparent: { backgroundColor: 'transparent' },
  emptyHeader: { margin: 0 },
  // Only the text scrolls, so that the field and the buttons stay visible at large text sizes.
  scroll: { flexGrow: 0 },
  group: { gap: spacing.sm },
});
