import { bookLocum, publishVacancy } from "../../support/fixtures.js";

const DUAL_ROLE_PROFILE = {
  roles: ["locum", "client"],
  email: "marit.kuiper@example.test",
  bigNumber: "00000000101",
  phone: "0612345678",
};

const openAsDualRoleUser =
  (link) =>
  async ({ server }) => {
    const user = await server.createLocum(DUAL_ROLE_PROFILE);
    const types = ["evening", "night", "weekend_day"];
    await user.api.put("/preferences", { types, maxDistanceKm: 40, notifyPush: true });
    await user.api.post("/calendar-link");
    return { user, link };
  };

async function setUpDeletion({ server, state }) {
  const [client, locum] = [await server.createClient(), await server.createLocum()];
  for (const day of state === "empty" ? [] : [12, 19]) {
    const period = {
      startAt: `2027-01-${day}T23:00:00+01:00`,
      endAt: `2027-01-${day + 1}T08:00:00+01:00`,
    };
    await bookLocum({ client, locum, vacancy: await publishVacancy(client, period) });
  }
  return { user: client, link: "settings/delete-account" };
}

export const scenes = [
  { name: "profile", states: ["loaded", "offline"], setUp: openAsDualRoleUser("profile") },
  {
    name: "profile-new-locum",
    async setUp({ server }) {
      const user = await server.createLocum({ homeText: null, homeLat: null, homeLng: null });
      return { user, link: "profile" };
    },
  },
  {
    name: "profile-client",
    setUp: async ({ server }) => ({ user: await server.createClient(), link: "profile" }),
  },
  { name: "edit-profile", setUp: openAsDualRoleUser("profile/edit") },
  {
    name: "edit-profile-refused",
    setUp: openAsDualRoleUser("profile/edit"),
    async interact({ page, t }) {
      await page.getByRole("textbox", { name: t("profile.bigNumber") }).fill("1234");
      await page.getByRole("textbox", { name: t("profile.practiceName") }).clear();
      await page.getByRole("button", { name: t("actions.save") }).click();
      await page.getByText(t("validation.practiceName")).waitFor();
    },
  },
  { name: "language", setUp: openAsDualRoleUser("settings/language") },
  { name: "privacy", setUp: openAsDualRoleUser("settings/privacy") },
  { name: "change-password", setUp: openAsDualRoleUser("settings/password") },
  { name: "about", setUp: openAsDualRoleUser("settings/about") },
  {
    name: "delete-account",
    states: ["loaded", "empty", "loading", "failed", "offline"],
    setUp: setUpDeletion,
  },
  {
    name: "delete-account-dialog",
    setUp: setUpDeletion,
    async interact({ page, t, user }) {
      await page.getByRole("textbox", { name: t("password.label") }).fill(user.password);
      await page.getByRole("button", { name: t("deleteAccount.submit") }).click();
      await page.getByText(t("deleteAccount.confirmTitle")).waitFor();
    },
  },
];
