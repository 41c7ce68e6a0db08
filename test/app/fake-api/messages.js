import { badgesSchema } from "@aflos/rules/schemas/messages";

export const messageRoutes = [
  {
    route: "GET /badges",
    response: badgesSchema,
    handle: () => ({ unreadMessages: 0, newResponses: 0 }),
  },
];
