import { memo, type ReactElement } from 'react';

import { RichText } from '../../../components/RichText';
import { TextRuns } from '../../../components/TextRuns';
import { highlightMatches } from '../../../core/search/highlightMatches';
import type { Entry } from '../../../models/Entry';
import { EntryCard } from '../../entries/components/EntryCard';

interface SearchResultCardProps {
  entry: Entry;
  query: string;
}

export const SearchResultCard = memo(function SearchResultCard({
  entry,
  query,
}: SearchResultCardProps): ReactElement {
  const excerpt = highlightMatches(entry.bodyRich, query);
  const placeExcerpt =
    entry.location && highlightMatches([{ text: entry.location.placeName, marks: [] }], query);

  return (
    <EntryCard entry={entry} placeName={placeExcerpt && <TextRuns runs={placeExcerpt} />}>
      {excerpt && <RichText runs={excerpt} variant="snippet" numberOfLines={3} />}
    </EntryCard>
  );
});
