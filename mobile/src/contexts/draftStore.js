import { createAccountStore } from "./accountStores";

/**
 * A draft is `{ id, posting, refusal?, isDiscarded? }`. Its id is also its Idempotency-Key.
 * `refusal` is `{ message, vacancyId? }`; `vacancyId` is set if an earlier version is online.
 * `openDraftId` is the draft that the form is showing, which is not sent in the background.
 */
export const useDraftStore = createAccountStore(
  "drafts",
  () => ({ drafts: [], openDraftId: null }),
  { partialize: ({ drafts }) => ({ drafts }) },
);

function omitDraft(drafts, draftId) {
  return drafts.filter(({ id }) => id !== draftId);
}

/** Adds or replaces `draft`, and resolves once it is on disk. */
export function saveDraft(draft) {
  return useDraftStore.setState(({ drafts }) => ({
    drafts: [...omitDraft(drafts, draft.id), draft],
  }));
}

export function removeDraft(draftId) {
  useDraftStore.setState(({ drafts }) => ({ drafts: omitDraft(drafts, draftId) }));
}

/** False once the user has edited or discarded `draft`, or signed out. */
export function isCurrentDraft(draft) {
  return useDraftStore.getState().drafts.includes(draft);
}

export function setOpenDraftId(openDraftId) {
  useDraftStore.setState({ openDraftId });
}

export function selectNextDraftToSend({ drafts, openDraftId }) {
  return drafts.find((draft) => !draft.refusal && draft.id !== openDraftId);
}
