import { SearchScreen } from './screens/SearchScreen';

export const searchRoutes = { Search: { screen: SearchScreen } };
