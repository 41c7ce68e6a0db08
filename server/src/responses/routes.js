export const responseRoutes = [];
