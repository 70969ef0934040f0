import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { countYearsAgo } from '../../../core/browse/onThisDay';
import type { Entry } from '../../../models/Entry';
import type { DayKey } from '../../../models/Time';
import { spacing } from '../../../theme';
import { EntryCard } from '../../entries/components/EntryCard';
import { useOnThisDayQuery } from '../hooks/useOnThisDayQuery';

const INITIAL_ENTRY_COUNT = 3;
const ADDED_ENTRY_COUNT = 10;

interface OnThisDaySectionProps {
  dayKey: DayKey;
}

export function OnThisDaySection({ dayKey }: OnThisDaySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_ENTRY_COUNT);
  const {
    data: entries = [],
    error,
    refetch,
  } = useOnThisDayQuery(dayKey, shownCount + ADDED_ENTRY_COUNT);
  const addedCount = Math.min(ADDED_ENTRY_COUNT, entries.length - shownCount);

  function formatAge(entry: Entry): string {
    const count = countYearsAgo(entry.dayKey, dayKey);
    return count === 0 ? t('browse.onThisDay.monthAgo') : t('browse.onThisDay.yearsAgo', { count });
  }

  if (error) {
    return (
      <Banner
        icon="alert-circle-outline"
        text={t('browse.onThisDay.failed')}
        action={{ label: t('ui.retry'), onPress: refetch }}
      />
    );
  }
  if (entries.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="sectionTitle" role="heading">
        {t('browse.onThisDay.title')}
      </AppText>
      {entries.slice(0, shownCount).map((entry) => (
        <EntryCard key={entry.id} entry={entry} heading={formatAge(entry)} />
      ))}
      {addedCount > 0 && (
        <Button
          variant="text"
          label={t('browse.onThisDay.showMore', { count: addedCount })}
          onPress={() => setShownCount(shownCount + addedCount)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm, gap: spacing.md },
});
