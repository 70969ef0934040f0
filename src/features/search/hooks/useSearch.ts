import { useState } from 'react';

import { searchEntries, type SearchRequest } from '../../../core/search/searchEntries';
import type { SearchFilter } from '../../../core/search/searchIndex';
import { type EntryPagesQuery, useEntryPages } from '../../../hooks/useEntryPages';
import { useServices } from '../../../hooks/useServices';

interface Search extends SearchRequest {
  results: EntryPagesQuery;
  setQuery: (query: string) => void;
  toggleFilter: (filter: SearchFilter) => void;
  clearFilters: () => void;
}

export function useSearch(): Search {
  const { database } = useServices();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilter[]>([]);
  const results = useEntryPages(['search', query, filters], (afterEntry) =>
    searchEntries(database, { query, filters }, afterEntry),
  );

  return {
    query,
    filters,
    results,
    setQuery,
    toggleFilter: (filter) =>
      setFilters(
        filters.includes(filter)
          ? filters.filter((other) => other !== filter)
          : [...filters, filter],
      ),
    clearFilters: () => setFilters([]),
  };
}
