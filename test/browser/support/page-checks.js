import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

// Chromium itself logs every refused or unreachable request, including those that the app handles.
const NETWORK_LOG = /^(Failed to load resource|WebSocket (connection to|is already in CLOSING))/;
const BLOCKING_IMPACTS = ["serious", "critical"];

/** Appends uncaught errors and console errors, which include missing translations, to `errors`. */
export function collectErrors(context, errors) {
  context.on("weberror", (webError) => errors.push(webError.error().stack));
  context.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG.test(message.text()))
      errors.push(message.text());
  });
}

async function listAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

export async function expectAccessible(page) {
  // Polls, because text has a low contrast while it fades in.
  await expect.poll(() => listAxeFindings(page), { message: "axe findings" }).toEqual([]);
}
