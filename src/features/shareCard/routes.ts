export const shareCardRoutes = {};
