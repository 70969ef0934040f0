export const historyRoutes = { History: { screen: (): null => null } };
