import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { WindowOverlayProps } from '../src/components/nativeViews/WindowOverlay';

/** In the browser, the modal that mounts last is above the others. */
export function FakeWindowOverlay({ children }: WindowOverlayProps): ReactElement {
  return <Modal aria-label="Inkset">{children}</Modal>;
}
