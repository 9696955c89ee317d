export const postingRoutes = [];
