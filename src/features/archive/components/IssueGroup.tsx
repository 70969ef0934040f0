import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { RowContent } from '../../../components/RowContent';
import type { ArchiveIssue, IssueReason } from '../../../core/archive/archiveTypes';
import { useFormatters } from '../../../hooks/useFormatters';
import { type IconName, layout, spacing } from '../../../theme';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 50;

const REASON_ICONS: Record<IssueReason, IconName> = {
  unreadableJournal: 'file-alert-outline',
  unreadableEntry: 'file-alert-outline',
  undatedEntry: 'calendar-question-outline',
  emptyEntry: 'file-outline',
  deletedEntry: 'trash-can-outline',
  repeatedEntry: 'content-copy',
  unavailableMedia: 'cloud-off-outline',
  missingMedia: 'image-off-outline',
  unreadableMedia: 'image-broken-variant',
  pdfAttachment: 'paperclip',
  splitEntry: 'call-split',
  estimatedDate: 'calendar-question-outline',
};

interface IssueGroupProps {
  reason: IssueReason;
  issues: ArchiveIssue[];
}

/** The count and explanation of one reason, then each item that it applies to. */
export function IssueGroup({ reason, issues }: IssueGroupProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(ROWS_PER_PAGE, issues.length - rowCount);

  function describeIssue({ dayKey, mediaKind, name }: ArchiveIssue): string {
    const parts = [
      dayKey && formatDate(dayKey, 'shortDayMonthYear'),
      mediaKind && t(`archive.mediaKind.${mediaKind}`),
      name,
    ];
    return parts.filter(Boolean).join(' · ') || t('archive.issues.unnamed');
  }

  return (
    <View>
      <RowContent
        icon={REASON_ICONS[reason]}
        label={t(`archive.issues.${reason}.title`, { count: issues.length })}
        description={t(`archive.issues.${reason}.description`)}
      />
      <View style={styles.items}>
        {issues.slice(0, rowCount).map((issue, index) => (
          <AppText key={index} variant="captionStrong">
            {describeIssue(issue)}
          </AppText>
        ))}
        {nextRowCount > 0 && (
          <PressableOpacity
            style={styles.moreButton}
            onPress={() => setRowCount(rowCount + nextRowCount)}
          >
            <AppText variant="label" color="primary">
              {t('archive.issues.showMore', { count: nextRowCount })}
            </AppText>
          </PressableOpacity>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns with the text of the row above, after its 22-point icon.
  items: { marginLeft: 22 + spacing.md, paddingBottom: spacing.md, gap: spacing.xs },
  moreButton: {
    minHeight: layout.touchTarget,
    marginBottom: -spacing.md,
    justifyContent: 'center',
  },
});
