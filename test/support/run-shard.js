import { readdirSync } from "node:fs";
import { after, describe } from "node:test";
import { createTemplateDatabase } from "./template-database.js";

const TEST_DIRECTORY = new URL("../", import.meta.url);
const TEST_FILE_PATTERN = /^(rules|server)\b.*\.test\.js$/;

/** Loads `file` as a suite, and resolves once its tests have run. */
function runTestFile(file) {
  return new Promise((resolve, reject) => {
    describe(file, async () => {
      after(() => resolve());
      await import(new URL(file, TEST_DIRECTORY)).catch(reject);
    });
  });
}

/**
 * Runs a share of the rules and server test files in this process. With a process per file, half
 * of the time goes to loading the server's modules and migrating a database.
 */
export async function runShard({ shardIndex, shardCount }) {
  const files = readdirSync(TEST_DIRECTORY, { recursive: true })
    .filter((file) => TEST_FILE_PATTERN.test(file))
    .sort()
    .filter((_file, index) => index % shardCount === shardIndex);
  const template = await createTemplateDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  try {
    for (const file of files) await runTestFile(file);
  } finally {
    await template.drop();
  }
}
