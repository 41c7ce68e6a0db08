import { SECOND_MS } from "@aflos/rules/limits";
import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { QueryClient } from "@tanstack/react-query";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { setApiCredentials } from "@/services/api";
import { CONVERSATION_KEYS } from "@/services/messageKeys";
import { fetchThread } from "@/services/threads";
import { splitLinks } from "@/utils/textLinks";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildMessage, CONVERSATION_ID } from "./fake-api/messages.js";
import { buildAccount, getAccessToken } from "./fake-api/records.js";
import { connectFakeApi } from "./fake-api/transport.js";
import { advanceTime, emitLiveEvent, renderApp } from "./support/render-app.jsx";
import { fillField, pressButton } from "./support/user-actions.js";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const THREAD_LINK = `conversations/${CONVERSATION_ID}`;
const SEND_ROUTE = "POST /conversations/:id/messages";

function buildMessages(firstSeq, lastSeq) {
  return Array.from({ length: lastSeq - firstSeq + 1 }, (_item, index) =>
    buildMessage(firstSeq + index),
  );
}

function renderThread(messages) {
  return renderApp({ api: createFakeApi({ messages }), link: THREAD_LINK });
}

test("a phone number is dialled by a tap, and the message copied by a long press", async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderThread([buildMessage(1, { body: "Call 06 1234 5678." })]);
  const link = await screen.findByRole("link", { name: "06 1234 5678" });

  await fireEventAsync.press(link);
  await fireEventAsync(link, "longPress");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:0612345678");
  expect(setStringAsync).toHaveBeenCalledWith("Call 06 1234 5678.");
});

test("a failed message survives a restart and is sent only on request, with its key", async () => {
  const { api, restartApp } = await renderThread([]);
  api.failWith("offline", SEND_ROUTE);
  await fillField("Message", "I can take it.");
  await pressButton("Send");
  await screen.findByText("Not sent");
  api.clearFailure();

  await restartApp(THREAD_LINK);
  await pressButton("Try again");

  await screen.findByText("Sent");
  const keys = api.listRequests(SEND_ROUTE).map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("an event that skips a message makes the thread fetch the missing one", async () => {
  const { api } = await renderThread(buildMessages(1, 1));
  await screen.findByText("Message 1");
  api.state.messages = buildMessages(1, 3);

  await emitLiveEvent(LIVE_EVENTS.messageCreated, buildMessage(3));
  await screen.findByText("Message 2");
  await emitLiveEvent(LIVE_EVENTS.messageCreated, buildMessage(2));
  await advanceTime(SECOND_MS);

  expect(screen.getAllByText(/^Message \d/)).toHaveLength(3);
});

test("a burst of new vacancies refetches the feed at once and once more later", async () => {
  const { api } = await renderApp();
  await screen.findByText("No matching vacancies");
  const initialCount = api.listRequests("GET /vacancies").length;

  for (let index = 1; index <= 10; index += 1) {
    await emitLiveEvent(LIVE_EVENTS.vacanciesOpened, { vacancyIds: [String(index)] });
    await advanceTime(SECOND_MS);
  }
  await advanceTime(10 * SECOND_MS);

  expect(api.listRequests("GET /vacancies")).toHaveLength(initialCount + 2);
});

test.each([
  { lastSeq: 290, expectedFirstSeq: 1 },
  { lastSeq: 1000, expectedFirstSeq: 452 },
])("catching up from seq 3 to $lastSeq leaves no gap", async ({ lastSeq, expectedFirstSeq }) => {
  connectFakeApi(createFakeApi({ messages: buildMessages(1, lastSeq) }));
  setApiCredentials({ token: getAccessToken(buildAccount()) });
  const queryClient = new QueryClient();
  queryClient.setQueryData(CONVERSATION_KEYS.getMessages(CONVERSATION_ID), buildMessages(1, 3));

  const messages = await fetchThread(queryClient, { id: CONVERSATION_ID, readSeq: 3 });

  expect(messages).toEqual(buildMessages(expectedFirstSeq, lastSeq));
});

test.each([
  ["See www.example.org/a, then reply", ["https://www.example.org/a"]],
  ["(https://example.org/0612345678)", ["https://example.org/0612345678"]],
  ["rooster@example.org", ["mailto:rooster@example.org"]],
  ["+31 (0)6 1234 5678", ["tel:+31612345678"]],
  ["(030) 123 45 67 or 0341 - 123456", ["tel:0301234567", "tel:0341123456"]],
  ["08-01-2027 14:00, BIG 01234567890", []],
  ["NL00 BANK 0123 4567 89", []],
  ["javascript:alert(1) aflos://settings file:///notes", []],
])("the links in %j are %j", (text, expectedLinks) => {
  const parts = splitLinks(text);
  expect(parts.flatMap(({ href }) => href ?? [])).toEqual(expectedLinks);
  expect(parts.map((part) => part.text).join("")).toBe(text);
});
