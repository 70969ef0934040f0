export const squopeRoutes = {};
