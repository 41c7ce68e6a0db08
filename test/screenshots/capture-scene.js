import { expect } from "@playwright/test";
import { getTranslate } from "../../server/src/texts.js";
import { goOffline, isAppFile } from "../browser/support/network.js";
import { collectErrors, expectAccessible } from "../browser/support/page-checks.js";
import { startWebServer } from "../browser/support/web-server.js";
import { closeWindow, createWindow } from "../browser/support/windows.js";
import { LONG_NAMES } from "./variants.js";

const TIMEOUT_MS = 15_000;

function applyVariantToUsers(server, { language, hasLongNames }) {
  const getDefaults = (role) => ({ language, ...(hasLongNames && LONG_NAMES[role]) });
  return {
    ...server,
    createLocum: (overrides) => server.createLocum({ ...getDefaults("locum"), ...overrides }),
    createClient: (overrides) => server.createClient({ ...getDefaults("client"), ...overrides }),
  };
}

async function interceptApi(page, state, t) {
  const isApiCall = (url) => !isAppFile(url);
  if (state === "loading") await page.route(isApiCall, () => {});
  if (state === "failed") {
    const json = { error: "internal_error", message: t("errors.internal_error") };
    await page.route(isApiCall, (route) => route.fulfill({ status: 500, json }));
  }
}

async function waitUntilSettled(page, state) {
  await page.waitForFunction(() => document.body.innerText.trim() !== "");
  if (state !== "loading")
    await expect(page.getByRole("progressbar")).toHaveCount(0, { timeout: TIMEOUT_MS });
}

/** Repeats until two screenshots are equal, which outlasts JavaScript animations. */
async function takeStableScreenshot(page) {
  let image = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({ animations: "disabled" });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [200], timeout: TIMEOUT_MS });
  return image;
}

async function captureViews(page, views) {
  const screenshots = [];
  for (const view of views) {
    await page.setViewportSize(view.viewport);
    await page.emulateMedia({ colorScheme: view.colorScheme });
    screenshots.push({ view, image: await takeStableScreenshot(page) });
  }
  return screenshots;
}

/**
 * Resolves with `{ view, image }` for each of `variant.views`.
 * `scene` is `{ name, states?, appEntry?, hasConsoleErrors?, setUp, interact? }`.
 * `setUp({ server, state, variant })` fills an empty database, and leaves the list empty for the
 * state "empty". It returns `{ user?, link }`, or `{ html }` for a mail. This function produces the
 * states "loading", "failed" and "offline". `interact({ page, t, state, ...setUpResult })` runs
 * once the screen has loaded.
 */
export async function captureScene({ browser, templateDatabase }, { scene, state, variant }) {
  const { language, views } = variant;
  const [{ viewport, colorScheme }] = views;
  const t = getTranslate(language);
  const webServer = await startWebServer(scene.appEntry ?? "production", templateDatabase);
  const server = applyVariantToUsers(webServer, variant);
  const errors = [];
  let page;
  try {
    const target = await scene.setUp({ server, state, variant });
    const contextOptions = { viewport, colorScheme, locale: language };
    page = await createWindow({ browser, server, user: target.user, contextOptions });
    page.setDefaultTimeout(TIMEOUT_MS);
    collectErrors(page.context(), errors);
    await interceptApi(page, state, t);
    await (target.html ? page.setContent(target.html) : page.goto(target.link));
    await waitUntilSettled(page, state);
    await scene.interact?.({ ...target, page, t, state, server });
    await waitUntilSettled(page, state);
    if (state === "offline") {
      await goOffline(page);
      await page
        .getByRole("status")
        .filter({ hasText: t("states.offline") })
        .waitFor();
    }
    const screenshots = await captureViews(page, views);
    if (!scene.hasConsoleErrors) expect(errors, "console errors").toEqual([]);
    await expectAccessible(page);
    return screenshots;
  } finally {
    if (page) await closeWindow(page);
    await server.stop();
  }
}
