import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { COLORS } from "@aflos/rules/colors";
import { MARK } from "@aflos/rules/mark";
import express from "express";

const STATIC_DIRECTORY = fileURLToPath(new URL("static", import.meta.url));
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve("@fontsource-variable/figtree/wght.css"),
);

function formatColorVariables(colors) {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(" ")} }`;
}

const COLORS_CSS = `${formatColorVariables(COLORS.light)}
@media (prefers-color-scheme: dark) { ${formatColorVariables(COLORS.dark)} }`;

const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
  <rect width="32" height="32" rx="7" fill="${COLORS.light.header}"/>
  <svg x="5" y="5" width="22" height="22" viewBox="${MARK.viewBox}">
    <path d="${MARK.accentPath}" fill="${COLORS.light.accent}"/>
    <path d="${MARK.plainPath}" fill="${COLORS.light.onHeader}"/>
  </svg>
</svg>`;

export function createStaticRouter() {
  const router = express.Router();
  router.get("/colors.css", (_request, response) => response.type("css").send(COLORS_CSS));
  router.get("/favicon.svg", (_request, response) => response.type("svg").send(FAVICON_SVG));
  router.use("/figtree", express.static(FONT_DIRECTORY, { maxAge: "30d" }));
  router.use(express.static(STATIC_DIRECTORY));
  return router;
}
