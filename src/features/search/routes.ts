export const searchRoutes = { Search: { screen: (): null => null } };
