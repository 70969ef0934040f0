import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Dialog from 'react-native-dialog';

import { radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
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
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();

  // The library keeps its Modal presented during a 300 ms fade, and iOS refuses to present another
  // view controller meanwhile. Unmounting dismisses it at once, so `onConfirm` can navigate.
  if (!visible) return null;

  const surfaceStyle = { backgroundColor: colors.surface };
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
      contentStyle={[styles.dialog, surfaceStyle, { borderColor: colors.outlineVariant }]}
      blurStyle={surfaceStyle}
      headerStyle={styles.emptyHeader}
    >
      <View
        onAccessibilityEscape={requestClose}
        style={[styles.content, { maxHeight: height * maxHeightRatio }]}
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
      </View>
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: 320,
    padding: 0,
    borderRadius: radii.sheet,
    borderWidth: 1,
    // The library's fixed backdrop is too faint to separate a dark dialog from the screen.
    boxShadow: '0 12px 64px rgba(0, 0, 0, 0.45)',
  },
  emptyHeader: { margin: 0 },
  // Only the text scrolls, so that the field and the buttons stay visible at large text sizes.
  scroll: { flexGrow: 0 },
  content: { padding: spacing.xl, paddingTop: spacing.xxl, gap: spacing.lg },
  group: { gap: spacing.sm },
});
