import { dataExportSchema, deletionPreviewSchema } from "@aflos/rules/schemas/account-data";
import { accessTokenSchema, accountSchema } from "@aflos/rules/schemas/accounts";
import { getAccessToken, PASSWORD, Refusal } from "./records.js";

export const accountRoutes = [
  { route: "GET /health", isPublic: true, handle() {} },
  {
    route: "POST /auth/sign-in",
    isPublic: true,
    response: accessTokenSchema,
    handle({ state, body }) {
      const account = state.accounts.find(({ email }) => email === body.email);
      if (!account || body.password !== PASSWORD) throw new Refusal(401, "wrong_credentials");
      return { access_token: getAccessToken(account), token_type: "Bearer", expires_in: 3600 };
    },
  },
  { route: "POST /auth/sign-out", handle() {} },
  { route: "GET /account", response: accountSchema, handle: ({ user }) => user },
  {
    route: "PATCH /account",
    response: accountSchema,
    handle: ({ user, body }) => Object.assign(user, body),
  },
  {
    route: "GET /account/export",
    response: dataExportSchema.pick({ exportedAt: true, account: true }),
    handle: ({ user }) => ({ exportedAt: new Date().toISOString(), account: user }),
  },
  {
    route: "GET /account/deletion-preview",
    response: deletionPreviewSchema,
    handle: () => ({ bookings: [], bookingCount: 0, activePostingCount: 0 }),
  },
  {
    route: "DELETE /account",
    handle({ state, user, body }) {
      if (body.password !== PASSWORD) {
        throw new Refusal(400, "invalid_input", { password: "This is not your password." });
      }
      state.accounts = state.accounts.filter((account) => account !== user);
    },
  },
];
