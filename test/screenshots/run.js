// Usage: npm run screenshots -- [--area a,b] [--scene a,b] [--state a,b] [--view a,b] [--quick]
// --quick captures the states other than "loaded" in the light view only.
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../browser/support/chromium.js";
import { createTemplateDatabase } from "../support/template-database.js";
import { captureScene } from "./capture-scene.js";
import { writeContactSheets } from "./contact-sheets.js";
import { VARIANTS } from "./variants.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../output/screenshots");

const { values: options } = parseArgs({
  options: {
    area: { type: "string" },
    scene: { type: "string" },
    state: { type: "string" },
    view: { type: "string" },
    quick: { type: "boolean" },
  },
});

function isSelected(optionName, value) {
  return options[optionName]?.split(",").includes(value) ?? true;
}

function listVariants(state) {
  const isLightOnly = options.quick && state !== "loaded";
  const isCaptured = ({ name }) => isSelected("view", name) && (name === "light" || !isLightOnly);
  return VARIANTS.map((variant) => ({ ...variant, views: variant.views.filter(isCaptured) }));
}

function listCaptures(scenes) {
  return scenes
    .flatMap((scene) => (scene.states ?? ["loaded"]).map((state) => ({ scene, state })))
    .filter(({ scene, state }) => isSelected("scene", scene.name) && isSelected("state", state))
    .flatMap((capture) => listVariants(capture.state).map((variant) => ({ ...capture, variant })))
    .filter(({ variant }) => variant.views.length > 0);
}

async function captureArea(resources, area) {
  const { scenes } = await import(`./scenes/${area}.js`);
  const areaDirectory = path.join(OUTPUT_DIRECTORY, area);
  await mkdir(areaDirectory, { recursive: true });
  const shots = [];
  for (const { scene, state, variant } of listCaptures(scenes)) {
    try {
      for (const { view, image } of await captureScene(resources, { scene, state, variant })) {
        const name = `${scene.name}-${state}-${view.name}`;
        await writeFile(path.join(areaDirectory, `${name}.png`), image);
        shots.push({ name, image, width: view.viewport.width });
      }
    } catch (error) {
      console.error(
        `${area}/${scene.name}-${state} (${variant.language}) failed: ${error.message}`,
      );
      process.exitCode = 1;
    }
  }
  for (const sheetPath of await writeContactSheets(resources.browser, shots, areaDirectory))
    console.log(sheetPath);
}

const sceneFiles = await readdir(path.join(import.meta.dirname, "scenes"));
const areas = sceneFiles.map((file) => path.parse(file).name);
const browser = await chromium.launch(getLaunchOptions());
const templateDatabase = await createTemplateDatabase();
for (const area of areas.filter((name) => isSelected("area", name)))
  await captureArea({ browser, templateDatabase }, area);
await Promise.all([browser.close(), templateDatabase.drop()]);
