import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SEARCH_FILTERS, type SearchFilter } from '../../../core/search/searchIndex';
import { layout, spacing } from '../../../theme';

interface FilterChipsProps {
  filters: SearchFilter[];
  onToggle: (filter: SearchFilter) => void;
}

export function FilterChips({ filters, onToggle }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {SEARCH_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="switch"
          label={t(`browse.search.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => onToggle(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: layout.screenMargin },
});
