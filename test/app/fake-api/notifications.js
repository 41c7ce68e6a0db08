export const notificationRoutes = [{ route: "PUT /device-token", handle() {} }];
