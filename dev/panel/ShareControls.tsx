import type { ReactElement } from 'react';

import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';

export function ShareControls({ dependencies }: PanelProps): ReactElement {
  const { shareSheet, instagramStories, viewCapture } = dependencies;
  return (
    <PanelSection title="Sharing">
      <PanelSelect
        label="Share sheet outcome"
        value={shareSheet.behavior}
        options={['shared', 'cancelled', 'failed']}
        onChange={(behavior) => (shareSheet.behavior = behavior)}
      />
      <PanelToggle
        label="Instagram installed"
        value={instagramStories.isInstalled}
        onChange={(isInstalled) => (instagramStories.isInstalled = isInstalled)}
      />
      <PanelToggle
        label="Card rendering fails"
        value={viewCapture.shouldFail}
        onChange={(shouldFail) => (viewCapture.shouldFail = shouldFail)}
      />
    </PanelSection>
  );
}
