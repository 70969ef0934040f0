import { ShareCardScreen } from './screens/ShareCardScreen';

export const shareCardRoutes = {
  ShareCard: { screen: ShareCardScreen, options: { presentation: 'fullScreenModal' } },
} as const;
