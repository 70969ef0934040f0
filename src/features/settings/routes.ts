export const settingsRoutes = {
  Settings: { screen: (): null => null },
  Privacy: { screen: (): null => null },
  Terms: { screen: (): null => null },
};
