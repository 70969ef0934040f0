import { TodayScreen } from './screens/TodayScreen';

export const todayRoutes = {
  Today: { screen: TodayScreen },
};
