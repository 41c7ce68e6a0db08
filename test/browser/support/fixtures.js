import { test as baseTest, expect } from "@playwright/test";
import { createTemplateDatabase } from "../../support/template-database.js";
import { collectErrors, expectAccessible } from "./page-checks.js";
import { startWebServer } from "./web-server.js";
import { closeWindow, createWindow } from "./windows.js";

export { goOffline, goOnline, waitUntilCached } from "./network.js";
export { expect, expectAccessible };

export const test = baseTest.extend({
  /** "production", or "dev" for the entry that has the push stand-in. Set it with test.use. */
  appEntry: ["production", { option: true }],

  templateDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const database = await createTemplateDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: "worker" },
  ],

  /** A test server with an empty database. */
  server: async ({ appEntry, templateDatabase }, provide) => {
    const server = await startWebServer(appEntry, templateDatabase);
    await provide(server);
    await server.stop();
  },

  /** The console errors so far. A test that expects some removes them. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  consoleErrors: ({}, provide) => provide([]),

  /**
   * `openApp(user, link, contextOptions)` opens a new window and resolves with its page. `user` may
   * be null. `link` is a screen's ("feed"), or with a leading slash a page's ("/sign-up").
   * The test fails on a console error, or on an axe finding in a window's final state.
   */
  openApp: async ({ browser, server, consoleErrors }, provide, testInfo) => {
    const pages = [];
    await provide(async (user, link = "./", contextOptions = {}) => {
      const page = await createWindow({ browser, server, user, contextOptions });
      pages.push(page);
      collectErrors(page.context(), consoleErrors);
      await page.goto(link);
      return page;
    });

    const openPages = pages.filter((page) => !page.isClosed());
    try {
      expect(consoleErrors, "console errors").toEqual([]);
      if (testInfo.status === "passed") await Promise.all(openPages.map(expectAccessible));
    } finally {
      await Promise.all(openPages.map(closeWindow));
    }
  },
});

/** Submits the Sign-in screen, which must be open. */
export async function submitSignIn(page, { email, password }) {
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Like getByText, but skips the hidden screens under the current one. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}
