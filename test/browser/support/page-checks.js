import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";

// Chromium itself logs every refused or unreachable request, including those that the app handles.
const NETWORK_LOG = /^(Failed to load resource|WebSocket (connection to|is already in CLOSING))/;
const BLOCKING_IMPACTS = ["serious", "critical"];
const AXE_SOURCE = readFileSync(new URL(import.meta.resolve("axe-core/axe.min.js")), "utf8");

/** Appends uncaught errors and console errors, which include missing translations, to `errors`. */
export function collectErrors(context, errors) {
  context.on("weberror", (webError) => errors.push(webError.error().stack));
  context.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG.test(message.text()))
      errors.push(message.text());
  });
}

async function listAxeFindings(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ["violations"] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

export async function expectAccessible(page) {
  // Polls, because text has a low contrast while it fades in.
  await expect.poll(() => listAxeFindings(page), { message: "axe findings" }).toEqual([]);
}
