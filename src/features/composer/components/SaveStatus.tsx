import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import type { EditSession } from '../../../core/journal/editSession';
import { useFormatters } from '../../../hooks/useFormatters';
import { useObservableSelector } from '../../../hooks/useObservable';
import type { Entry } from '../../../models/Entry';
import { layout, radii, spacing } from '../../../theme';

interface SaveStatusProps {
  session: EditSession;
}

function isStored(entry: Entry): boolean {
  return entry.state !== 'draft' && !entry.deleted;
}

/** The entry's day and time, and whether the text on screen is saved. */
export function SaveStatus({ session }: SaveStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatEntryTime } = useFormatters();
  const entry = useObservableSelector(session, (state) => state.entry);
  const hasUnsavedChanges = useObservableSelector(session, (state) => state.hasUnsavedChanges);
  const saveErrorCode = useObservableSelector(session, (state) => state.saveErrorCode);

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <AppText variant="overline" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
          {t('journal.entry.overline', {
            weekday: formatDate(entry.dayKey, 'weekday'),
            time: formatEntryTime(entry),
          })}
        </AppText>
        {isStored(entry) && !hasUnsavedChanges && (
          <View style={styles.savedMark}>
            <Icon name="check" size={14} color="onSurfaceVariant" />
            <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
              {t('journal.composer.saved')}
            </AppText>
          </View>
        )}
      </View>
      {saveErrorCode && (
        <ScrollView alwaysBounceVertical={false} style={styles.banner}>
          <Banner
            tone="error"
            icon="alert-circle-outline"
            text={t('journal.composer.saveFailed', { reason: t(`errors.${saveErrorCode}`) })}
            action={{ label: t('ui.retry'), onPress: session.save }}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: layout.screenMargin, paddingBottom: spacing.sm },
  row: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // At a large text size the banner would leave no room for the editor above the keyboard.
  banner: { flexGrow: 0, maxHeight: 150, borderRadius: radii.tile },
  savedMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
