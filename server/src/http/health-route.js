import { z } from "zod";

export const healthRoute = {
  method: "get",
  path: "/health",
  summary: "Check that the server and its database are ready",
  access: "public",
  response: z.strictObject({ status: z.literal("ok") }),
  async handle({ db }) {
    await db.execute("SELECT 1");
    return { status: "ok" };
  },
};
