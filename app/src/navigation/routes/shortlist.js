export const shortlistRoutes = [];
