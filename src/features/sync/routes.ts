import { SyncScreen } from './screens/SyncScreen';

export const syncRoutes = { Sync: { screen: SyncScreen } };
