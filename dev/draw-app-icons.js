// Draws mobile/assets from the mark. Usage: node dev/draw-app-icons.js
import path from "node:path";
import { COLORS } from "@aflos/rules/colors";
import { MARK } from "@aflos/rules/mark";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../test/browser/support/chromium.js";

const ASSET_DIRECTORY = path.join(import.meta.dirname, "../mobile/assets");
const { accent, header, onHeader } = COLORS.light;

const ICONS = [
  { name: "icon", size: 1024, markScale: 0.62, background: header },
  // Android shows only the central 61% of an adaptive icon for certain.
  { name: "adaptive-icon", size: 1024, markScale: 0.42 },
  { name: "splash-icon", size: 512, markScale: 0.7 },
  // Android draws a notification icon from its alpha channel.
  { name: "notification-icon", size: 96, markScale: 0.88, accentColor: onHeader },
  { name: "favicon", size: 96, markScale: 0.72, background: header, radius: "22%" },
];

function renderIcon({ markScale, background = "none", accentColor = accent, radius = "0" }) {
  return `<div style="position: fixed; inset: 0; display: grid; place-items: center;
                      background: ${background}; border-radius: ${radius}">
    <svg width="${markScale * 100}%" viewBox="${MARK.viewBox}">
      <path d="${MARK.accentPath}" fill="${accentColor}"/>
      <path d="${MARK.plainPath}" fill="${onHeader}"/>
    </svg>
  </div>`;
}

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setViewportSize({ width: icon.size, height: icon.size });
  await page.setContent(renderIcon(icon));
  await page.screenshot({
    path: path.join(ASSET_DIRECTORY, `${icon.name}.png`),
    omitBackground: true,
  });
}
await browser.close();
