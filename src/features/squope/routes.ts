import { DARK_MODAL_OPTIONS } from '../../theme';
import { SquopeCameraScreen } from './screens/SquopeCameraScreen';

export const squopeRoutes = {
  SquopeCamera: { screen: SquopeCameraScreen, options: DARK_MODAL_OPTIONS },
};
