import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowContent } from '../../../components/RowContent';
import { SettingsSection } from '../../../components/SettingsSection';
import { type ArchiveIssue, ISSUE_REASONS } from '../../../core/archive/archiveTypes';
import { IssueGroup } from './IssueGroup';

interface IssueListProps {
  issues: ArchiveIssue[];
  duplicateCount?: number;
}

/** What an import or export left out or changed, grouped by reason. */
export function IssueList({ issues, duplicateCount = 0 }: IssueListProps): ReactElement | null {
  const { t } = useTranslation();
  if (issues.length === 0 && duplicateCount === 0) return null;

  const groups = ISSUE_REASONS.map((reason) => ({
    reason,
    issues: issues.filter((issue) => issue.reason === reason),
  })).filter((group) => group.issues.length > 0);
  return (
    <SettingsSection title={t('archive.issues.title')}>
      {groups.map((group) => (
        <IssueGroup key={group.reason} {...group} />
      ))}
      {duplicateCount > 0 && (
        <RowContent
          icon="check-all"
          label={t('archive.issues.duplicate', { count: duplicateCount })}
          description={t('archive.issues.duplicateDescription')}
        />
      )}
    </SettingsSection>
  );
}
