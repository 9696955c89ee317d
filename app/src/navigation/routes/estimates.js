export const estimatesRoutes = [];
