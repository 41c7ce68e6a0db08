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
];
