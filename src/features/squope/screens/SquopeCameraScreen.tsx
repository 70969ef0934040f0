import type { ReactElement } from 'react';

import { DarkThemeScope } from '../../../theme';
import { PermissionGate } from '../components/PermissionGate';
import { SquopeCaptureView } from '../components/SquopeCaptureView';

export function SquopeCameraScreen(): ReactElement {
  return (
    <DarkThemeScope>
      <PermissionGate kind="camera">
        <PermissionGate kind="microphone">
          <SquopeCaptureView />
        </PermissionGate>
      </PermissionGate>
    </DarkThemeScope>
  );
}
