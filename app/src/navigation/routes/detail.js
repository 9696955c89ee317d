export const detailRoutes = [];
