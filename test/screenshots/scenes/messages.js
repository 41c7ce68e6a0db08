import { DAY_MS, MINUTE_MS } from "@aflos/rules/limits";
import { goOffline } from "../../browser/support/network.js";
import { createConversation } from "../../support/conversations.js";
import { respondToVacancy } from "../../support/fixtures.js";

const RESPONSE_MESSAGE = "I know your post and can take this night. Happy to do the visits.";
const EARLIER_THREADS = [
  {
    daysAgo: 18,
    practiceName: "Huisartsenpost Heuvelrug",
    type: "weekend_night",
    text: "The invoice is on its way.",
  },
  { daysAgo: 3, practiceName: "Spoedpost Rijnoever", type: "evening", text: "Is parking free?" },
  {
    daysAgo: 1,
    practiceName: "Praktijk Oudegracht",
    type: "weekend_day",
    text: "Thanks, see you on Saturday.",
  },
];

async function createThread(server) {
  const thread = await createConversation(server);
  const { client, locum, vacancy, sendMessage, markRead } = thread;
  const response = await respondToVacancy(locum, vacancy, { message: RESPONSE_MESSAGE });
  for (const [sender, body] of [
    [client, "Good to hear. Do you still have your access badge?"],
    [locum, "I do. Is there a driver all night?"],
    [client, "Yes. Call 033 123 45 67 at the door, and see www.example.org/locums first."],
  ]) {
    server.clock.advanceBy(7 * MINUTE_MS);
    await markRead(sender, (await sendMessage(sender, body)).seq);
  }
  return { ...thread, response };
}

async function createBlockedThread(server) {
  const thread = await createThread(server);
  await thread.locum.api.put(`/blocks/${thread.client.id}`);
  return thread;
}

function openAs(role, thread) {
  return { user: thread[role], link: `conversations/${thread.conversation.id}` };
}

const openThread = async ({ server }) => openAs("locum", await createThread(server));
const clickButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

export const scenes = [
  {
    name: "messages",
    states: ["loaded", "empty", "loading", "failed", "offline"],
    async setUp({ server, state }) {
      if (state === "empty") return { user: await server.createLocum(), link: "messages" };
      const { locum } = await createThread(server);
      for (const { daysAgo, practiceName, type, text } of EARLIER_THREADS) {
        server.clock.advanceBy(-daysAgo * DAY_MS);
        const client = await server.createClient({ practiceName });
        const thread = await createConversation(server, { client, locum, vacancy: { type } });
        await thread.sendMessage(locum, text);
        server.clock.advanceBy(daysAgo * DAY_MS);
      }
      return { user: locum, link: "messages" };
    },
  },
  {
    name: "conversation",
    states: ["loaded", "empty", "loading", "failed", "offline"],
    async setUp({ server, state }) {
      if (state === "empty") return openAs("locum", await createConversation(server));
      const thread = await createThread(server);
      const { client, locum, response, sendMessage, markRead } = thread;
      await client.api.patch(`/responses/${response.id}`, { status: "accepted" });
      const { seq } = await sendMessage(locum, "Great, see you on Tuesday.");
      await Promise.all([markRead(client, seq), markRead(locum, seq)]);
      return openAs("locum", thread);
    },
  },
  {
    name: "conversation-client",
    async setUp({ server }) {
      const thread = await createThread(server);
      server.clock.advanceBy(DAY_MS);
      await thread.sendMessage(thread.locum, "Thanks! Could you let me know today?");
      return openAs("client", thread);
    },
  },
  {
    name: "conversation-not-sent",
    setUp: openThread,
    async interact({ page, t }) {
      await goOffline(page);
      await page.getByRole("textbox").fill("I will be there at 22:45.");
      await clickButton(page, t("thread.send"));
      await page.getByText(t("thread.failed")).waitFor();
    },
  },
  {
    name: "conversation-too-long",
    setUp: openThread,
    interact: ({ page }) => page.getByRole("textbox").fill(`${RESPONSE_MESSAGE} `.repeat(31)),
  },
  {
    name: "conversation-menu",
    setUp: openThread,
    interact: ({ page, t }) => clickButton(page, t("thread.options")),
  },
  {
    name: "report",
    setUp: openThread,
    async interact({ page, t }) {
      await clickButton(page, t("thread.options"));
      await clickButton(page, t("report.title_conversation"));
      await page.getByRole("radio").first().click();
    },
  },
  {
    name: "conversation-blocked",
    setUp: async ({ server }) => openAs("locum", await createBlockedThread(server)),
  },
  {
    name: "blocked-users",
    states: ["loaded", "empty", "failed", "offline"],
    async setUp({ server, state }) {
      const user =
        state === "empty" ? await server.createLocum() : (await createBlockedThread(server)).locum;
      return { user, link: "settings/blocked" };
    },
  },
];
