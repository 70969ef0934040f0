import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { PreparedExport } from '../../../core/archive/archiveTypes';
import { formatFileSize } from '../../../core/archive/formatFileSize';
import { type IconName, radii, spacing, useAppTheme } from '../../../theme';

interface FileCardProps {
  icon: IconName;
  file: PreparedExport;
}

export function FileCard({ icon, file }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={26} color="onPrimaryContainer" />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{file.fileName}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('archive.entryCount', { count: file.entryCount })} ·{' '}
          {formatFileSize(file.sizeBytes, t)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 48,
    height: 48,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
});
