import { deviceTokenSchema, pushStatusSchema } from "@aflos/rules/schemas/notifications";

export const notificationRoutes = [
  {
    route: "PUT /device-token",
    handle: ({ state, body }) => (state.deviceToken = deviceTokenSchema.parse(body)),
  },
  {
    route: "GET /push-status",
    response: pushStatusSchema,
    handle: ({ state }) => ({ available: state.hasPushGateway ?? true }),
  },
];
