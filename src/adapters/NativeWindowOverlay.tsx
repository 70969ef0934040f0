import type { ReactElement } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

import type { WindowOverlayProps } from '../components/nativeViews/WindowOverlay';

export function NativeWindowOverlay({ children }: WindowOverlayProps): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}
