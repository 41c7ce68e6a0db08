export const scenes = [
  { name: "welcome", setUp: () => ({ link: "welcome" }) },
  { name: "sign-in", states: ["loaded", "offline"], setUp: () => ({ link: "sign-in" }) },
  {
    name: "sign-in-refused",
    setUp: () => ({ link: "sign-in" }),
    async interact({ page, t }) {
      await page.getByRole("textbox", { name: t("signIn.email") }).fill("sanne@example.test");
      await page.getByRole("textbox", { name: t("signIn.password") }).fill("wrong-password");
      await page.keyboard.press("Enter");
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "rendering-error",
    hasConsoleErrors: true,
    setUp: async ({ server }) => ({ user: await server.createLocum(), link: "profile" }),
    async interact({ page, t }) {
      const json = { items: [{ id: "1" }], nextCursor: null };
      await page.route(
        (url) => url.pathname === "/responses",
        (route) => route.fulfill({ json }),
      );
      await page.getByRole("tab", { name: t("tabs.MyResponses") }).click();
      await page.getByText(t("states.crashTitle")).waitFor();
    },
  },
  {
    name: "unsaved-changes",
    setUp: async ({ server }) => ({ user: await server.createLocum(), link: "profile/edit" }),
    async interact({ page, t }) {
      await page.getByRole("textbox").first().fill("Sanne de Vries");
      await page.getByRole("button").first().click();
      await page.getByText(t("unsavedChanges.title")).waitFor();
    },
  },
];
