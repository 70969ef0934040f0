import type { ReactElement } from 'react';

import type { PermissionKind, PermissionStatus } from '../../src/core/platform/Permissions';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelValue } from './PanelValue';

const STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'restricted'];
const KIND_LABELS: [PermissionKind, string][] = [
  ['microphone', 'Microphone permission'],
  ['camera', 'Camera permission'],
  ['location', 'Location permission'],
];

export function PermissionControls({ dependencies: { permissions } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Permissions">
      {KIND_LABELS.map(([kind, label]) => (
        <PanelSelect
          key={kind}
          label={label}
          value={permissions.statuses[kind].getValue()}
          options={STATUSES}
          onChange={permissions.statuses[kind].setValue}
        />
      ))}
      <PanelSelect
        label="Answer to a prompt"
        value={permissions.promptResponse.getValue()}
        options={['granted', 'denied']}
        onChange={permissions.promptResponse.setValue}
      />
      <PanelValue label="Visits to Settings" value={permissions.settingsOpenCount.getValue()} />
    </PanelSection>
  );
}
