import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { getErrorCode } from '../../../core/errors';
import type { Attachment } from '../../../models/Attachment';
import { spacing, useAppTheme } from '../../../theme';
import { useDownloadQuery } from '../hooks/syncQueries';

/** A narrower tile has room for an icon only. */
const MIN_LABELED_WIDTH = 180;

interface MediaPlaceholderProps {
  attachment: Attachment;
  style?: StyleProp<ViewStyle>;
}

/** Stands in for a file that is not on this device, and downloads it. */
export function MediaPlaceholder({ attachment, style }: MediaPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isPending, error, refetch } = useDownloadQuery(attachment);
  const width = StyleSheet.flatten(style)?.width;
  const isCompact = typeof width === 'number' && width < MIN_LABELED_WIDTH;
  const isRow = attachment.kind === 'voice';

  // A successful download replaces this component, unless the file cannot be read.
  const failureText = error ? t(`errors.${getErrorCode(error)}`) : t('sync.media.unopenable');
  const status = isPending ? t('sync.media.downloading') : failureText;
  const kind = t(`sync.media.kinds.${attachment.kind}`);

  return (
    <View
      style={[styles.frame, isRow && styles.row, { backgroundColor: colors.surfaceVariant }, style]}
    >
      <View
        accessible
        role="img"
        aria-label={t('sync.media.label', { kind, status })}
        style={[styles.status, isRow && styles.rowStatus]}
      >
        {isPending ? (
          <ActivityIndicator color={colors.onSurfaceVariant} aria-hidden />
        ) : (
          <Icon name="cloud-off-outline" size={24} color="onSurfaceVariant" />
        )}
        {!isCompact && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align={isRow ? 'left' : 'center'}
            style={styles.text}
          >
            {status}
          </AppText>
        )}
      </View>
      {!isCompact && error && (
        <Button label={t('ui.retry')} variant="text" isCompact onPress={refetch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  row: { flexDirection: 'row' },
  status: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  rowStatus: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  text: { flexShrink: 1 },
});
