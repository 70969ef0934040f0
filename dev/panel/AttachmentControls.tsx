import type { ReactElement } from 'react';

import { PanelButton } from './PanelButton';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';

export function AttachmentControls({ dependencies }: PanelProps): ReactElement {
  const { audioRecorder, fileStore, geolocation } = dependencies;
  return (
    <PanelSection title="Attachments">
      <PanelToggle
        label="Microphone in use"
        value={audioRecorder.isMicrophoneBusy.getValue()}
        onChange={audioRecorder.isMicrophoneBusy.setValue}
      />
      <PanelSelect
        label="Position"
        value={geolocation.behavior.getValue()}
        options={['found', 'slow', 'timeout', 'unavailable']}
        onChange={geolocation.behavior.setValue}
      />
      <PanelButton label="Call during a voice note" onClick={audioRecorder.interruptRecording} />
      <PanelButton label="Fill the disk" onClick={() => fileStore.setFreeSpaceBytes(0)} />
      <PanelButton label="Free the disk" onClick={() => fileStore.setFreeSpaceBytes()} />
      <PanelButton
        label="Delete the media files"
        onClick={() => fileStore.deletePath(fileStore.mediaDirectory)}
      />
    </PanelSection>
  );
}
