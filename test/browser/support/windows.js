import { interceptWebSockets } from "./network.js";

const CONTEXT_DEFAULTS = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  // Far from Dutch time, so that any use of the device's zone shows.
  timezoneId: "America/Los_Angeles",
  reducedMotion: "reduce",
};

function seedStorageOnce({ token, state }) {
  if (location.origin === "null" || localStorage.getItem("test.seededToken") === token) return;
  localStorage.setItem("test.seededToken", token);
  localStorage.setItem("aflos.token", token);
  localStorage.setItem("aflos.session", JSON.stringify({ state, version: 0 }));
}

/** An init script, because Playwright's storageState costs an extra page per context. */
export async function seedSession(pageOrContext, user) {
  const account = await user.api.get("/account");
  const state = { user: account, activeRole: account.roles[0], language: account.language };
  await pageOrContext.addInitScript(seedStorageOnce, { token: user.token, state });
}

// Playwright's fake Date ignores new.target, which would turn a UTCDateMini into a plain Date.
function allowDateSubclasses() {
  window.Date = new Proxy(Date, {
    construct: (FakeDate, args, { prototype }) =>
      Object.setPrototypeOf(new FakeDate(...args), prototype),
  });
}

/** Returns a blank page with storage of its own, on the server's clock, signed in if `user` is given. */
export async function createWindow({ browser, server, user, contextOptions }) {
  const context = await browser.newContext({
    ...CONTEXT_DEFAULTS,
    baseURL: `${server.url}/app/`,
    ...contextOptions,
  });
  if (user) await seedSession(context, user);
  await context.clock.install({ time: server.clock.now() });
  await context.addInitScript(allowDateSubclasses);
  const page = await context.newPage();
  await interceptWebSockets(page);
  return page;
}

export async function closeWindow(page) {
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.context().close();
}
