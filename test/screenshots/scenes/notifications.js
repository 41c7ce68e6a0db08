import { createUnsubscribeUrl } from "../../../server/src/notifications/unsubscribe-token.js";
import { publishVacancy } from "../../support/fixtures.js";
import { waitUntil } from "../../support/wait-until.js";

const SETTINGS_LINK = "settings/notifications";

async function setUpSettings({ server }) {
  return {
    user: await server.createLocum({ email: "sanne.visser@example.test" }),
    link: SETTINGS_LINK,
  };
}

async function setUpUnsubscribe({ server }) {
  const locum = await server.createLocum();
  return { link: createUnsubscribeUrl(server.context.settings, locum.id) };
}

async function answerPushPrompt({ page, t }, answer) {
  await page.getByRole("switch", { name: t("notifications.push") }).click();
  await page.getByRole("button", { name: answer, exact: true }).click();
}

export const scenes = [
  { name: "settings", states: ["loaded", "loading", "failed", "offline"], setUp: setUpSettings },
  {
    name: "settings-client-all-off",
    async setUp({ server }) {
      const user = await server.createClient({ email: "planning@example.test" });
      await user.api.put("/preferences", { notifyEmail: false });
      return { user, link: SETTINGS_LINK };
    },
  },
  {
    name: "settings-denied",
    appEntry: "dev",
    setUp: setUpSettings,
    interact: (scene) => answerPushPrompt(scene, "Don't allow"),
  },
  {
    name: "push-banner",
    appEntry: "dev",
    setUp: setUpSettings,
    async interact({ page, t, server, user }) {
      await answerPushPrompt({ page, t }, "Allow");
      await waitUntil(async () => (await user.api.get("/preferences")).notifyPush);
      await publishVacancy(await server.createClient());
      await page.getByText("Push from Aflos").waitFor();
    },
  },
  { name: "unsubscribe", setUp: setUpUnsubscribe },
  {
    name: "unsubscribe-done",
    setUp: setUpUnsubscribe,
    async interact({ page, t }) {
      await page.getByRole("button", { name: t("unsubscribe.submit") }).click();
      await page.getByRole("heading", { name: t("unsubscribe.doneTitle") }).waitFor();
    },
  },
  { name: "unsubscribe-invalid", setUp: () => ({ link: "/unsubscribe/incomplete" }) },
];
