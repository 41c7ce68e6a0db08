// Also produces the two web builds that the browser tests and screenshots use.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { before, test } from "node:test";
import { gzipSync } from "node:zlib";
import { ROOT_DIRECTORY, runExpo } from "./run-expo.js";

const MAX_GZIPPED_SCRIPT_BYTES = 1_200_000;
const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile/dist");
const DEV_WEB_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/mobile/dist");
const PHONE_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile/output/phone-bundles");
const BUILD_DIRECTORIES = { web: WEB_DIRECTORY, ios: PHONE_DIRECTORY, android: PHONE_DIRECTORY };

function readBundleFiles(buildDirectory, platform, extension) {
  const directory = path.join(buildDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(directory, name), "utf8"));
}

function listSources(buildDirectory, platform) {
  return readBundleFiles(buildDirectory, platform, ".map").flatMap(
    (map) => JSON.parse(map).sources,
  );
}

function isUnshippedSource(source) {
  return /^\/(dev|test|bench)\//.test(source);
}

function exportApp(projectDirectory, flags) {
  // The directory must not follow a boolean flag, which would take it as its value.
  const commonFlags = [`--max-workers=${availableParallelism()}`, "--source-maps", "external"];
  runExpo(["export", ...flags, ...commonFlags, projectDirectory]);
}

before(() => {
  exportApp(".", ["--platform=web"]);
  exportApp("../dev/mobile", ["--platform=web"]);
  exportApp(".", [
    "--platform=ios",
    "--platform=android",
    "--no-bytecode",
    "--no-minify",
    `--output-dir=${PHONE_DIRECTORY}`,
  ]);
});

for (const [platform, buildDirectory] of Object.entries(BUILD_DIRECTORIES)) {
  test(`the ${platform} bundle holds the app and nothing from dev/ or test/`, () => {
    const sources = listSources(buildDirectory, platform);
    assert.ok(sources.includes("/mobile/src/app/App.jsx"));
    assert.deepEqual(sources.filter(isUnshippedSource), []);
  });
}

test("the same check finds dev/ in the dev entry's bundle", () => {
  assert.ok(listSources(DEV_WEB_DIRECTORY, "web").some(isUnshippedSource));
});

test("the web app is at most 1.2 MB of gzipped script", (t) => {
  const byteCount = gzipSync(readBundleFiles(WEB_DIRECTORY, "web", ".js").join("")).length;
  t.diagnostic(`${byteCount} bytes`);
  assert.ok(byteCount <= MAX_GZIPPED_SCRIPT_BYTES);
});
