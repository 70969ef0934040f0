import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DayKey } from '../../../models/Time';
import { layout, spacing } from '../../../theme';

interface TodayHeaderProps {
  dayKey: DayKey;
}

export function TodayHeader({ dayKey }: TodayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.header}>
      <ScreenTitle
        overline={formatDate(dayKey, 'weekdayDayMonth')}
        title={t('journal.today.title')}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="magnify"
              label={t('journal.today.search')}
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              icon="calendar-blank-outline"
              label={t('journal.today.history')}
              onPress={() => navigation.navigate('History')}
            />
            <IconButton
              icon="cog-outline"
              label={t('journal.today.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: layout.screenMargin,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row' },
});
