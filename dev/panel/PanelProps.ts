import type { Services } from '../../src/core/services';
import type { PreviewDependencies } from '../preview/createPreviewDependencies';

export interface PanelProps {
  dependencies: PreviewDependencies;
  services: Services;
}
