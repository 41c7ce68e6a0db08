import { randomBytes } from "node:crypto";
import { hash } from "@node-rs/argon2";
import { issueAccessToken } from "../server/src/accounts/access-tokens.js";
import { insertUser } from "../server/src/accounts/queries.js";

export const TEST_PASSWORD = "night-shift-2027";

// Hashed once: argon2 is slow by design, and tests create many users.
let testPasswordHash;

/** Creates a confirmed, signed-in account. `overrides` holds fields of insertUser. */
export async function createVerifiedUser(context, overrides = {}) {
  testPasswordHash ??= hash(TEST_PASSWORD);
  const roles = overrides.roles ?? ["locum"];
  const isClient = roles.includes("client");
  const user = {
    email: `${roles.join("-")}-${randomBytes(5).toString("hex")}@example.test`,
    displayName: isClient ? "Marit Kuiper" : "Sanne Visser",
    practiceName: isClient ? "Huisartsenpost De Linde" : null,
    language: "en",
    roles,
    ...overrides,
  };
  const passwordHash = await testPasswordHash;
  const id = await insertUser(context.db, { ...user, passwordHash }, context.clock.now());
  return { ...user, id, password: TEST_PASSWORD, token: await issueAccessToken(context, id) };
}
