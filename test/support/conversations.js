import { publishVacancy } from "./fixtures.js";

/** Creates a client, a locum, a vacancy and the still empty conversation between them. */
export async function createConversation(server, overrides = {}) {
  const client = overrides.client ?? (await server.createClient());
  const locum = overrides.locum ?? (await server.createLocum());
  const vacancy = await publishVacancy(client, overrides.vacancy);
  const conversation = await locum.api.post("/conversations", { vacancyId: vacancy.id });
  const path = `/conversations/${conversation.id}`;

  return {
    client,
    locum,
    vacancy,
    conversation,
    path,
    sendMessage: (user, body, headers) => user.api.post(`${path}/messages`, { body }, headers),
    requestSend: (user, body, headers) =>
      user.api.request("POST", `${path}/messages`, { body }, headers),
    markRead: (user, seq) => user.api.post(`${path}/read`, { seq }),
    listMessages: async (user) => (await user.api.get(`${path}/messages?after=0&limit=100`)).items,
  };
}
