export const listingsRoutes = [];
