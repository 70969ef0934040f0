import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { getYear } from '../../../core/browse/monthKey';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MonthKey } from '../../../models/Time';
import { layout, spacing, useAppTheme } from '../../../theme';

interface MonthTitleProps {
  monthKey: MonthKey;
  latestMonthKey: MonthKey;
  onStep: (monthCount: number) => void;
}

export function MonthTitle({ monthKey, latestMonthKey, onStep }: MonthTitleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.row}>
      <PressableOpacity
        aria-label={t('browse.history.chooseMonth', { month: formatDate(monthKey, 'monthYear') })}
        onPress={() => navigation.navigate('MonthPicker', { monthKey, latestMonthKey })}
        style={styles.title}
      >
        <AppText variant="title" style={styles.text}>
          {formatDate(monthKey, 'month')}{' '}
          <Text style={{ color: colors.onSurfaceVariant }}>{getYear(monthKey)}</Text>
        </AppText>
        <Icon name="menu-down" size={20} color="onSurfaceVariant" />
      </PressableOpacity>
      <IconButton
        icon="chevron-left"
        label={t('browse.history.previousMonth')}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('browse.history.nextMonth')}
        disabled={monthKey >= latestMonthKey}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1, minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center' },
  // "September 2026" stays on one line at a width of 375 points.
  text: { flexShrink: 1, fontSize: 31 },
});
