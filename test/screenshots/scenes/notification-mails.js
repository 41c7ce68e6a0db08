import { MINUTE_MS } from "@aflos/rules/limits";
import { NOTICE_KINDS } from "../../../server/src/notifications/notice-kinds.js";
import { queueNotices } from "../../../server/src/notifications/queue-notices.js";
import { publishVacancy, respondToVacancy } from "../../support/fixtures.js";

/** A scene of the last mail that `causeMail` brings about, on a posting with one response. */
function createMailScene(name, causeMail) {
  return {
    name,
    async setUp({ server }) {
      const [client, locum] = [await server.createClient(), await server.createLocum()];
      const vacancy = await publishVacancy(client);
      const response = await respondToVacancy(locum, vacancy);
      await server.waitForDeliveries();

      await causeMail({ server, client, locum, vacancy, response });
      server.clock.advanceBy(MINUTE_MS);
      await server.waitForDeliveries();
      return { html: server.inbox.mails.at(-1).html };
    },
  };
}

export const scenes = [
  createMailScene("alert", ({ client }) => publishVacancy(client, { ratePerHour: 140.53 })),
  createMailScene("alert-several-dates", ({ client, vacancy }) =>
    client.api.post(`/vacancies/${vacancy.id}/repeat`, {
      dates: ["2027-01-19", "2027-01-26", "2027-02-02"],
    }),
  ),
  ...Object.keys(NOTICE_KINDS).map((kind) =>
    createMailScene(kind.replaceAll("_", "-"), ({ server, vacancy, response }) =>
      queueNotices(server.db, { kind, vacancyIds: [vacancy.id], responseIds: [response.id] }),
    ),
  ),
  createMailScene("terms-to-confirm", ({ client, vacancy }) =>
    client.api.patch(`/vacancies/${vacancy.id}`, { type: "other", ratePerHour: 120 }),
  ),
  createMailScene("new-message", async ({ locum, vacancy }) => {
    const { id } = await locum.api.post("/conversations", { vacancyId: vacancy.id });
    await locum.api.post(`/conversations/${id}/messages`, { body: "Is parking free?" });
  }),
];
