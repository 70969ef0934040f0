import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StateMessage } from '../../../components/StateMessage';
import { spacing } from '../../../theme';

interface SearchEmptyStateProps {
  hasQuery: boolean;
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function SearchEmptyState({
  hasQuery,
  hasFilters,
  onClearFilters,
}: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const state = hasQuery || hasFilters ? 'empty' : 'prompt';

  return (
    <StateMessage
      kind="empty"
      icon="magnify"
      title={t(`browse.search.${state}Title`)}
      message={t(
        hasFilters ? 'browse.search.emptyFilteredMessage' : `browse.search.${state}Message`,
      )}
      action={
        hasFilters ? { label: t('browse.search.clearFilters'), onPress: onClearFilters } : undefined
      }
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  // At the top, where the keyboard does not cover it.
  message: { flexGrow: 0, marginTop: spacing.xxl },
});
