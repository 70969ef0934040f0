export const locationRoutes = {};
