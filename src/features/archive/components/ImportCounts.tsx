import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { formatDayRange } from '../../../core/archive/formatDayRange';
import type { ImportPreview } from '../../../core/archive/import/importTypes';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing, useAppTheme } from '../../../theme';

const COUNT_ICONS = {
  photo: 'image-outline',
  voice: 'microphone-outline',
  squope: 'video-outline',
  location: 'map-marker-outline',
} as const;

const COUNT_NAMES = ['photo', 'voice', 'squope', 'location'] as const;

interface ImportCountsProps {
  preview: ImportPreview;
}

export function ImportCounts({ preview }: ImportCountsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatters = useFormatters();
  const counts = { ...preview.mediaCounts, location: preview.locationCount };
  const countNames = COUNT_NAMES.filter((name) => counts[name] > 0);

  return (
    <Card style={styles.card}>
      <View style={styles.total}>
        <AppText variant="title" align="center">
          {t('archive.preview.newEntries', { count: preview.entryCount })}
        </AppText>
        {preview.dayRange && (
          <AppText color="onSurfaceVariant" align="center">
            {formatDayRange(preview.dayRange, formatters)}
          </AppText>
        )}
      </View>
      {countNames.length > 0 && (
        <View style={[styles.counts, { borderColor: colors.outlineVariant }]}>
          {countNames.map((name) => (
            <View key={name} style={styles.count}>
              <Icon name={COUNT_ICONS[name]} size={22} color="primary" />
              <AppText variant="caption" align="center">
                {t(`archive.preview.${name}`, { count: counts[name] })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xl, gap: spacing.lg },
  total: { paddingVertical: spacing.sm, gap: spacing.xs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
  },
  count: { alignItems: 'center', gap: spacing.xs },
});
