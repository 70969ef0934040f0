import type { ReactElement } from 'react';

import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';

export function CameraControls({ dependencies }: PanelProps): ReactElement {
  const { camera, mediaProcessor, photoPicker } = dependencies;
  return (
    <PanelSection title="Camera and photos">
      <PanelToggle
        label="Split supported"
        value={camera.isSplitSupported.getValue()}
        onChange={camera.isSplitSupported.setValue}
      />
      <PanelSelect
        label="Camera session"
        value={camera.status.getValue()}
        options={['running', 'interrupted', 'failed']}
        onChange={camera.status.setValue}
      />
      <PanelSelect
        label="Video export"
        value={mediaProcessor.exportBehavior.getValue()}
        options={['succeed', 'slow', 'fail']}
        onChange={mediaProcessor.exportBehavior.setValue}
      />
      <PanelSelect
        label="Photo selection"
        value={photoPicker.behavior.getValue()}
        options={['one', 'three', 'damagedFirst', 'slow', 'cancel', 'fail']}
        onChange={photoPicker.behavior.setValue}
      />
    </PanelSection>
  );
}
