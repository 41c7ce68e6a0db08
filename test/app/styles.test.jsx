// The other app tests ignore className. These run it through NativeWind's phone runtime.
import { execFileSync } from "node:child_process";
import { COLORS } from "@aflos/rules/colors";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  colorScheme,
  getWarnings,
  registerCSS,
  setupAllComponents,
} from "react-native-css-interop/test";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildAccount, buildVacancy } from "./fake-api/records.js";
import { openLink, renderApp } from "./support/render-app.jsx";
import { pressButton } from "./support/user-actions.js";

const vacancy = buildVacancy();
const css = execFileSync(
  "npx",
  [
    "tailwindcss",
    "--config",
    "mobile/tailwind.config.js",
    "--input",
    "mobile/src/styles/global.css",
  ],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: "utf8", stdio: "pipe" },
);

beforeEach(() => {
  setupAllComponents();
  // Phones drop vendor-prefixed properties, which is harmless.
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ["^-"] });
});

async function findRespondButton() {
  const accounts = [buildAccount({ roles: ["locum", "client"] })];
  const api = createFakeApi({ accounts, vacancies: [vacancy] });
  await renderApp({ api, link: `vacancies/${vacancy.id}` });
  return screen.findByRole("button", { name: "Respond" });
}

test("a button gets its size, colour and font family", async () => {
  const button = await findRespondButton();
  expect(button).toHaveStyle({
    minHeight: 52,
    backgroundColor: COLORS.light.primary.toLowerCase(),
  });
  expect(screen.getByText("Respond")).toHaveStyle({
    fontFamily: "Figtree_700Bold",
    color: COLORS.light.onPrimary,
  });
});

test("a colour class follows dark mode", async () => {
  const button = await findRespondButton();
  await act(async () => colorScheme.set("dark"));
  expect(button).toHaveStyle({ backgroundColor: COLORS.dark.primary.toLowerCase() });
});

test("the sheet and the forms use no class that phones lack", async () => {
  await findRespondButton();
  await pressButton("Respond");
  await openLink("search");
  await screen.findByText("Minimum positions");
  await openLink("postings/new");
  await screen.findByText("Publish");
  expect([...getWarnings().keys()]).toEqual([]);
});
