import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { TimelineList } from '../../history/components/TimelineList';
import { FilterChips } from '../components/FilterChips';
import { SearchBar } from '../components/SearchBar';
import { SearchEmptyState } from '../components/SearchEmptyState';
import { SearchResultCard } from '../components/SearchResultCard';
import { useSearch } from '../hooks/useSearch';

export function SearchScreen(): ReactElement {
  const { query, filters, results, setQuery, toggleFilter, clearFilters } = useSearch();

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <SearchBar query={query} onChangeQuery={setQuery} />
          <FilterChips filters={filters} onToggle={toggleFilter} />
        </>
      }
    >
      <TimelineList
        query={results}
        scrollResetKey={`${query} ${filters.join()}`}
        renderEntry={(entry) => <SearchResultCard entry={entry} query={query} />}
        emptyState={
          !results.isPlaceholderData && (
            <SearchEmptyState
              hasQuery={query.trim() !== ''}
              hasFilters={filters.length > 0}
              onClearFilters={clearFilters}
            />
          )
        }
      />
    </Screen>
  );
}
