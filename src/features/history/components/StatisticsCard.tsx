import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import type { JournalSummary } from '../hooks/historyQueries';

interface StatisticsCardProps {
  summary: JournalSummary;
}

export function StatisticsCard({ summary }: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const statistics = [
    { value: summary.currentStreak, label: t('browse.history.currentStreak') },
    { value: summary.longestStreak, label: t('browse.history.longestStreak') },
    {
      value: summary.entryCount,
      label: t('browse.history.entries', { count: summary.entryCount }),
    },
  ];

  return (
    <Card style={styles.card}>
      {statistics.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.statistic}
        >
          <AppText variant="sectionTitle" align="center" maxFontSizeMultiplier={1.4}>
            {t('browse.history.number', { value })}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.6}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  statistic: { flex: 1 },
});
