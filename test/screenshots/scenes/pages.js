import { createPageClient, NEW_PASSWORD, readMailedCode } from "../../support/page-client.js";

const EMAIL = "noor.de.wit@example.test";

const openPage = (path) => () => ({ link: path });

async function submitSignUp({ page, t }, password = NEW_PASSWORD) {
  await page.getByLabel(t("profile.name"), { exact: true }).fill("Noor de Wit");
  await page.getByLabel(t("pageForm.email")).fill(EMAIL);
  await page.getByLabel(t("password.label"), { exact: true }).fill(password);
  await page.getByRole("button", { name: t("signUpPage.submit") }).click();
}

async function requestResetMail({ server, variant }) {
  const path = `/reset-password?lang=${variant.language}`;
  await createPageClient(server.url).openAndSubmit(path, { email: EMAIL });
  return { html: server.inbox.listMailsTo(EMAIL)[0].html };
}

export const scenes = [
  { name: "page-landing", setUp: openPage("/") },
  { name: "page-sign-up", setUp: openPage("/sign-up") },
  {
    name: "page-sign-up-refused",
    setUp: openPage("/sign-up"),
    interact: (scene) => submitSignUp(scene, "password"),
  },
  { name: "page-sign-up-code", setUp: openPage("/sign-up"), interact: submitSignUp },
  {
    name: "page-sign-up-done",
    setUp: openPage("/sign-up"),
    async interact({ page, t, server }) {
      await submitSignUp({ page, t });
      const codeField = page.getByLabel(t("codePage.code"));
      await codeField.waitFor();
      await codeField.fill(readMailedCode(server.inbox, EMAIL));
      await page.getByRole("button", { name: t("signUpPage.confirm") }).click();
    },
  },
  { name: "page-reset-password", setUp: openPage("/reset-password") },
  {
    name: "page-reset-code",
    setUp: openPage("/reset-password"),
    async interact({ page, t }) {
      await page.getByLabel(t("pageForm.email")).fill(EMAIL);
      await page.getByRole("button", { name: t("passwordResetPage.submit") }).click();
      await page.getByRole("button", { name: t("codePage.resend") }).click();
    },
  },
  { name: "page-no-code", setUp: openPage("/sign-up/confirm") },
  { name: "page-privacy", setUp: openPage("/privacy") },
  { name: "page-not-found", setUp: openPage("/missing") },
  {
    name: "mail-code",
    async setUp({ server, variant }) {
      await server.createLocum({ email: EMAIL });
      return requestResetMail({ server, variant });
    },
  },
  { name: "mail-no-account", setUp: requestResetMail },
];
