import { findFreePort } from "./free-port.js";

/** Returns a server's environment variables for a free loopback port. */
export async function createTestEnvironment(overrides) {
  const port = await findFreePort();
  return {
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    MAIL_FROM: "Aflos <no-reply@example.test>",
    SECRET: "test-secret-of-at-least-32-characters",
    ...overrides,
  };
}
