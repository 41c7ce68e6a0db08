import { createAccountStore } from "./accountStores";

/** Unsent response messages by vacancy id. */
export const useResponseDraftStore = createAccountStore("responseDrafts", () => ({ messages: {} }));

export function setResponseDraft(vacancyId, message) {
  useResponseDraftStore.setState(({ messages: { [vacancyId]: previous, ...others } }) => ({
    messages: message ? { ...others, [vacancyId]: message } : others,
  }));
}
