import { SquopeCameraScreen } from './screens/SquopeCameraScreen';

export const squopeRoutes = {
  SquopeCamera: { screen: SquopeCameraScreen, options: { presentation: 'fullScreenModal' } },
} as const;
