import { MAX_DEVICES_PER_USER } from "@aflos/rules/limits";
import { deviceTokenSchema, pushStatusSchema } from "@aflos/rules/schemas/notifications";
import { deleteOldestDeviceTokens, upsertDeviceToken } from "./queries.js";

export const notificationRoutes = [
  {
    method: "put",
    path: "/device-token",
    summary: "Register this device for push until its access token ends",
    access: "user",
    body: deviceTokenSchema,
    async handle({ db, clock }, { caller, tokenHash, body }) {
      await upsertDeviceToken(db, { ...body, accessTokenHash: tokenHash, now: clock.now() });
      await deleteOldestDeviceTokens(db, { userId: caller.id, keepCount: MAX_DEVICES_PER_USER });
    },
  },
  {
    method: "get",
    path: "/push-status",
    summary: "Tell whether this server can send push notifications",
    access: "user",
    response: pushStatusSchema,
    handle: ({ pushSender }) => ({ available: Boolean(pushSender) }),
  },
];
