export const enquiriesRoutes = [];
