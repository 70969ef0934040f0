export const purchasesRoutes = { Paywall: { screen: (): null => null } };
