export const voiceRoutes = {};
