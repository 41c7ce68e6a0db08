// Usage: npm run screenshots -- [--area a,b] [--scene a,b] [--state a,b] [--variant a,b] [--quick]
// --quick captures the states other than "loaded" in the light variant only.
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../browser/support/chromium.js";
import { captureScene } from "./capture-scene.js";
import { writeContactSheets } from "./contact-sheets.js";
import { VARIANTS } from "./variants.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../output/screenshots");

const { values: options } = parseArgs({
  options: {
    area: { type: "string" },
    scene: { type: "string" },
    state: { type: "string" },
    variant: { type: "string" },
    quick: { type: "boolean" },
  },
});

function isSelected(optionName, value) {
  return options[optionName]?.split(",").includes(value) ?? true;
}

function listCaptures(scenes) {
  return scenes
    .flatMap((scene) => (scene.states ?? ["loaded"]).map((state) => ({ scene, state })))
    .flatMap((capture) => Object.keys(VARIANTS).map((variantName) => ({ ...capture, variantName })))
    .filter(({ scene, state }) => isSelected("scene", scene.name) && isSelected("state", state))
    .filter(({ variantName }) => isSelected("variant", variantName))
    .filter(
      ({ state, variantName }) => !options.quick || state === "loaded" || variantName === "light",
    );
}

async function captureArea(browser, area) {
  const { scenes } = await import(`./scenes/${area}.js`);
  const areaDirectory = path.join(OUTPUT_DIRECTORY, area);
  await mkdir(areaDirectory, { recursive: true });
  const shots = [];
  for (const { scene, state, variantName } of listCaptures(scenes)) {
    const name = `${scene.name}-${state}-${variantName}`;
    const variant = VARIANTS[variantName];
    try {
      const image = await captureScene({ browser, scene, state, variant });
      await writeFile(path.join(areaDirectory, `${name}.png`), image);
      shots.push({ name, image, width: variant.viewport.width });
    } catch (error) {
      console.error(`${area}/${name} failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
  for (const sheetPath of await writeContactSheets(browser, shots, areaDirectory))
    console.log(sheetPath);
}

const sceneFiles = await readdir(path.join(import.meta.dirname, "scenes"));
const areas = sceneFiles.map((file) => path.parse(file).name);
const browser = await chromium.launch(getLaunchOptions());
for (const area of areas.filter((name) => isSelected("area", name)))
  await captureArea(browser, area);
await browser.close();
