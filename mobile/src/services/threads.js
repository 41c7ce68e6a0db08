// A cached thread is an array of messages with consecutive seqs, oldest first.
import { PAGE_SIZE_RANGE } from "@aflos/rules/limits";
import { api } from "./api";
import { CONVERSATION_KEYS } from "./messageKeys";
import { refreshQueries } from "./refreshQueries";

const PAGE_SIZE = 50;
// Further back than this, missed messages load like any older page.
const MAX_CATCH_UP_COUNT = 500;

/** Returns the union's newest run of consecutive messages. A read mark is never lost. */
function mergeMessages(cachedMessages = [], fetchedMessages) {
  const messageBySeq = new Map(cachedMessages.map((message) => [message.seq, message]));
  for (const message of fetchedMessages) {
    if (!messageBySeq.get(message.seq)?.readAt) messageBySeq.set(message.seq, message);
  }
  const messages = [...messageBySeq.values()].sort((first, second) => first.seq - second.seq);
  const lastSeq = messages.at(-1)?.seq;
  return messages.filter(({ seq }, index) => lastSeq - seq === messages.length - 1 - index);
}

async function fetchMessages(conversationId, params, signal) {
  const page = await api.get(`/conversations/${conversationId}/messages`, { params, signal });
  return page.items;
}

async function fetchMessagesBetween(conversationId, { afterSeq, beforeSeq }, signal) {
  const requests = [];
  for (let after = Math.max(0, afterSeq); after < beforeSeq - 1; after += PAGE_SIZE_RANGE.max) {
    const limit = Math.min(PAGE_SIZE_RANGE.max, beforeSeq - 1 - after);
    requests.push(fetchMessages(conversationId, { after, limit }, signal));
  }
  return (await Promise.all(requests)).flat();
}

/** Fetches the newest page, plus what lies between it and the cached or the last read message. */
export async function fetchThread(queryClient, { id, readSeq }, signal) {
  const getCachedMessages = () => queryClient.getQueryData(CONVERSATION_KEYS.getMessages(id));
  const newestMessages = await fetchMessages(id, { limit: PAGE_SIZE }, signal);
  const beforeSeq = newestMessages.at(-1)?.seq ?? 1;
  const knownSeq = getCachedMessages()?.at(-1)?.seq ?? readSeq;
  const afterSeq = Math.max(knownSeq, beforeSeq - MAX_CATCH_UP_COUNT);
  const missedMessages = await fetchMessagesBetween(id, { afterSeq, beforeSeq }, signal);
  return mergeMessages(getCachedMessages(), [...missedMessages, ...newestMessages]);
}

function updateThread(queryClient, conversationId, update) {
  const queryKey = CONVERSATION_KEYS.getMessages(conversationId);
  return queryClient.setQueryData(queryKey, (messages) => messages && update(messages));
}

export async function loadOlderMessages(queryClient, { conversationId, seq: beforeSeq }) {
  const afterSeq = beforeSeq - 1 - PAGE_SIZE;
  const olderMessages = await fetchMessagesBetween(conversationId, { afterSeq, beforeSeq });
  updateThread(queryClient, conversationId, (messages) => mergeMessages(messages, olderMessages));
}

/** Drops all but the newest page, so that a long thread does not fill the offline cache. */
export function trimThread(queryClient, conversationId) {
  updateThread(queryClient, conversationId, (messages) => messages.slice(-PAGE_SIZE));
}

// Events can be lost or overtake each other. One that is ahead of the cache causes a fetch.
async function applyEvent(queryClient, { conversationId, seq }, update) {
  const messages = updateThread(queryClient, conversationId, update);
  if (messages?.at(-1)?.seq >= seq) return;
  await refreshQueries(queryClient, CONVERSATION_KEYS.getMessages(conversationId));
}

export function applyMessage(queryClient, message) {
  return applyEvent(queryClient, message, (messages) =>
    message.seq === (messages.at(-1)?.seq ?? 0) + 1 ? [...messages, message] : messages,
  );
}

export function applyReadMark(queryClient, mark) {
  const isNewlyRead = ({ kind, senderId, seq, readAt }) =>
    kind === "text" && senderId !== mark.readerId && seq <= mark.seq && !readAt;
  return applyEvent(queryClient, mark, (messages) =>
    messages.map((message) =>
      isNewlyRead(message) ? { ...message, readAt: mark.readAt } : message,
    ),
  );
}
