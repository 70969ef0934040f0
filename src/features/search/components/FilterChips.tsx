import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SEARCH_FILTERS, type SearchFilter } from '../../../core/search/searchIndex';
import { type IconName, layout, spacing } from '../../../theme';

const FILTER_ICONS: Record<SearchFilter, IconName> = {
  voice: 'microphone-outline',
  squope: 'video-box',
  photo: 'image-outline',
  location: 'map-marker-outline',
};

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
          icon={FILTER_ICONS[filter]}
          label={t(`browse.search.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => onToggle(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs, paddingHorizontal: layout.screenMargin },
});
