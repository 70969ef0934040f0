import type { ReactElement } from 'react';

import { loadLargeJournal } from '../sampleJournal/loadLargeJournal';
import { loadSampleJournal } from '../sampleJournal/loadSampleJournal';
import { PanelButton } from './PanelButton';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';

export function JournalControls({ dependencies, services }: PanelProps): ReactElement {
  return (
    <PanelSection title="Journal">
      <PanelButton
        label="Load sample journal"
        onClick={() => loadSampleJournal(services, dependencies.fileStore)}
      />
      <PanelButton label="Load 10,000 entries" onClick={() => loadLargeJournal(services, 10_000)} />
    </PanelSection>
  );
}
