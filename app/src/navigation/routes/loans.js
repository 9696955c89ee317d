export const loansRoutes = [];
