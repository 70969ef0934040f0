import type { ReactElement } from 'react';

import { type JournalSummary, useTimelineQuery } from '../hooks/historyQueries';
import { EmptyHistory } from './EmptyHistory';
import { StatisticsCard } from './StatisticsCard';
import { TimelineList } from './TimelineList';

interface TimelineViewProps {
  summary: JournalSummary;
}

export function TimelineView({ summary }: TimelineViewProps): ReactElement {
  return (
    <TimelineList
      query={useTimelineQuery()}
      header={<StatisticsCard summary={summary} />}
      emptyState={<EmptyHistory />}
    />
  );
}
