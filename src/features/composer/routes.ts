import { ComposerScreen } from './screens/ComposerScreen';

export const composerRoutes = {
  Composer: { screen: ComposerScreen, options: { presentation: 'fullScreenModal' } },
} as const;
