import assert from "node:assert/strict";
import { test } from "node:test";
import { APP_CATALOGS } from "@aflos/rules/texts/app-catalogs";
import { SERVER_CATALOGS } from "@aflos/rules/texts/server-catalogs";
import { createTranslator } from "@aflos/rules/translator";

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

for (const name of ["<b>A & B</b>", "$& $1", "$t(sample.greeting)", "{{town}}"]) {
  test(`the interpolated value ${name} stays text`, () => {
    const texts = { sample: { greeting: "{{name}} in {{town}}" } };
    const catalogs = [{ en: texts, nl: texts }];
    const translator = createTranslator({ catalogs, onMissingKey: assert.fail });
    assert.equal(translator.t("sample.greeting", { name, town: "Zeist" }), `${name} in Zeist`);
  });
}
