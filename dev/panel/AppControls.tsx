import type { ReactElement } from 'react';

import { requestReset } from '../preview/browserStorage';
import { PanelButton } from './PanelButton';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';

export function AppControls({ dependencies }: Pick<PanelProps, 'dependencies'>): ReactElement {
  const { appLifecycle, sqlite } = dependencies;
  const isActive = appLifecycle.getValue() === 'active';

  function moveToBackground(): void {
    appLifecycle.setValue('inactive');
    appLifecycle.setValue('background');
  }

  return (
    <PanelSection title="App">
      <PanelButton label="Background" disabled={!isActive} onClick={moveToBackground} />
      <PanelButton
        label="App switcher"
        disabled={!isActive}
        onClick={() => appLifecycle.setValue('inactive')}
      />
      <PanelButton
        label="Foreground"
        disabled={isActive}
        onClick={() => appLifecycle.setValue('active')}
      />
      <PanelButton label="Relaunch" onClick={() => location.reload()} />
      <PanelButton label="Reset to a fresh install" onClick={requestReset} />
      <PanelSelect
        label="Database failure"
        value={sqlite.getFailureMode()}
        options={['none', 'reads', 'writes', 'diskFull']}
        onChange={sqlite.setFailureMode}
      />
    </PanelSection>
  );
}
