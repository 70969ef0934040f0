import type { ReactElement } from 'react';

import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelValue } from './PanelValue';

export function AppLockControls({ dependencies }: PanelProps): ReactElement {
  const { kind, status, promptResponse, promptCount } = dependencies.biometrics;
  const isCoverVisible = dependencies.privacyCover.isVisible.getValue();
  return (
    <PanelSection title="Biometrics">
      <PanelSelect
        label="Sensor"
        value={kind.getValue()}
        options={['faceId', 'touchId']}
        onChange={kind.setValue}
      />
      <PanelSelect
        label="Enrollment"
        value={status.getValue()}
        options={['enrolled', 'notEnrolled', 'notPermitted', 'noPasscode']}
        onChange={status.setValue}
      />
      <PanelSelect
        label="Answer to Face ID"
        value={promptResponse.getValue()}
        options={['authenticate', 'cancel', 'fail', 'wait']}
        onChange={promptResponse.setValue}
      />
      <PanelValue label="Prompts shown" value={promptCount.getValue()} />
      <PanelValue label="App switcher cover" value={isCoverVisible ? 'visible' : 'hidden'} />
    </PanelSection>
  );
}
