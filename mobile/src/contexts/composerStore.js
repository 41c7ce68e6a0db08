import { createUniqueId } from "@/utils/createUniqueId";
import { createAccountStore } from "./accountStores";

/**
 * Text that the server has not confirmed. `drafts` maps a conversation's id to
 * `{ text, failedEntry? }`; `outbox` lists `{ conversationId, body, idempotencyKey, isSending }`.
 */
export const useComposerStore = createAccountStore("composer", () => ({ drafts: {}, outbox: [] }), {
  // After a restart, an entry that was being sent counts as failed.
  partialize: ({ drafts, outbox }) => ({
    drafts,
    outbox: outbox.map(({ isSending, ...entry }) => entry),
  }),
});

/** Merges `changes` into the draft; an empty `text` removes it. */
export function updateDraft(conversationId, changes) {
  useComposerStore.setState(({ drafts: { [conversationId]: draft, ...otherDrafts } }) => ({
    drafts: changes.text
      ? { ...otherDrafts, [conversationId]: { ...draft, ...changes } }
      : otherDrafts,
  }));
}

export function setEntrySending({ idempotencyKey }, isSending) {
  useComposerStore.setState(({ outbox }) => ({
    outbox: outbox.map((entry) =>
      entry.idempotencyKey === idempotencyKey ? { ...entry, isSending } : entry,
    ),
  }));
}

export function removeFromOutbox({ idempotencyKey }) {
  const { outbox } = useComposerStore.getState();
  const otherEntries = outbox.filter((entry) => entry.idempotencyKey !== idempotencyKey);
  if (otherEntries.length < outbox.length) useComposerStore.setState({ outbox: otherEntries });
}

/** Returns the new entry, or null without text. Unchanged text keeps a failed attempt's key. */
export function moveDraftToOutbox(conversationId) {
  const { text = "", failedEntry } = useComposerStore.getState().drafts[conversationId] ?? {};
  const body = text.trim();
  if (!body) return null;

  const idempotencyKey = failedEntry?.body === body ? failedEntry.idempotencyKey : createUniqueId();
  const entry = { conversationId, body, idempotencyKey, isSending: true };
  useComposerStore.setState(({ outbox }) => ({ outbox: [...outbox, entry] }));
  updateDraft(conversationId, { text: "" });
  return entry;
}

export function moveEntryToDraft(failedEntry) {
  const { conversationId, body } = failedEntry;
  const typedText = useComposerStore.getState().drafts[conversationId]?.text;
  updateDraft(conversationId, { text: typedText ? `${body}\n${typedText}` : body, failedEntry });
  removeFromOutbox(failedEntry);
}
