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
];
