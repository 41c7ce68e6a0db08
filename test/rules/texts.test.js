import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { APP_CATALOGS } from "@aflos/rules/texts/app-catalogs";
import { SERVER_CATALOGS } from "@aflos/rules/texts/server-catalogs";
import { createTranslator } from "@aflos/rules/translator";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
const SOURCE_DIRECTORIES = ["mobile/adapters", "mobile/src", "server/src", "rules"];
// A string such as "inbox.title" or `shiftType.${type}`.
const KEY_LITERAL = /(?<=["`])(?:[\w.]|\$\{[^}`]*\})+(?=["`])/g;
const INTERPOLATION = /\$\{[^}]*\}/g;

function listSourceFiles(directoryName) {
  const directory = path.join(ROOT_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((name) => /\.(jsx?|eta)$/.test(name) && !name.startsWith("node_modules"))
    .map((name) => path.join(directory, name));
}

/** Matches the keys that the source can name, with any plural or context suffix. */
function buildUsedKeyPattern() {
  const alternatives = SOURCE_DIRECTORIES.flatMap(listSourceFiles)
    .flatMap((file) => readFileSync(file, "utf8").match(KEY_LITERAL) ?? [])
    .map((literal) => literal.replaceAll(".", "\\.").replace(INTERPOLATION, ".+"))
    .filter((alternative) => /\w\w/.test(alternative));
  return new RegExp(`^(${[...new Set(alternatives)].join("|")})(_\\w+)?$`);
}

function flattenTexts(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listTexts(language) {
  return [...APP_CATALOGS, ...SERVER_CATALOGS].flatMap((catalog) =>
    flattenTexts(catalog[language]),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listTexts(language).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

test("English and Dutch have the same keys and placeholders", () => {
  assert.deepEqual(getPlaceholdersByKey("nl"), getPlaceholdersByKey("en"));
});

test("no key is defined by two areas", () => {
  const keys = listTexts("en").map(([key]) => key);
  assert.deepEqual(
    keys.filter((key, index) => keys.indexOf(key) !== index),
    [],
  );
});

test("every text is used", () => {
  const usedKeyPattern = buildUsedKeyPattern();
  const unusedTexts = listTexts("en").filter(([key]) => !usedKeyPattern.test(key));
  assert.deepEqual(unusedTexts, []);
});

for (const name of ["<b>A & B</b>", "$& $1", "$t(sample.greeting)", "{{town}}"]) {
  test(`the interpolated value ${name} stays text`, () => {
    const texts = { sample: { greeting: "{{name}} in {{town}}" } };
    const catalogs = [{ en: texts, nl: texts }];
    const translator = createTranslator({ catalogs, onMissingKey: assert.fail });
    assert.equal(translator.t("sample.greeting", { name, town: "Zeist" }), `${name} in Zeist`);
  });
}
