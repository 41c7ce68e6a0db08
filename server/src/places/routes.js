export const placeRoutes = [];
