// A draft exists because a publish request got no response, so that request may have succeeded.
// Every function here therefore allows for an earlier version of the draft being online.
import { listChangedFields } from "@aflos/rules/postings";
import { deletePosting, editPosting, publishPosting, revokePublishKey } from "@/services/postings";
import { isCurrentDraft, removeDraft, saveDraft } from "./draftStore";

const FIRST_VERSION = 1;

/** True if sending the same request again cannot succeed. A 401 ends with the next sign-in. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && status !== 401;
}

function describeRefusal(error) {
  return Object.values(error.fields ?? {})[0] ?? error.message;
}

/** Resolves with null if this version is online, or with the vacancy of an earlier version. */
async function publishOrFindEarlierVersion(draft) {
  try {
    await publishPosting(draft.posting, draft.id);
    return null;
  } catch (error) {
    const vacancy = error.code === "idempotency_key_reused" && (await revokePublishKey(draft.id));
    if (!vacancy) throw error;
    return vacancy;
  }
}

/**
 * Removes `draft` once it is online. On a failure it stays, with the reason if it was refused.
 * Resolves with false if `draft` was edited or discarded during the request.
 */
export async function publishDraft(draft) {
  let earlierVersion = null;
  try {
    earlierVersion = await publishOrFindEarlierVersion(draft);
    if (!isCurrentDraft(draft)) return false;
    if (earlierVersion && listChangedFields(earlierVersion, draft.posting).length > 0) {
      // FIRST_VERSION keeps the draft from overwriting an edit made on another device.
      await editPosting({ id: earlierVersion.id, version: FIRST_VERSION }, draft.posting);
    }
    if (isCurrentDraft(draft)) removeDraft(draft.id);
    return true;
  } catch (error) {
    if (isRefusal(error) && isCurrentDraft(draft)) {
      const refusal = { message: describeRefusal(error), vacancyId: earlierVersion?.id };
      saveDraft({ ...draft, refusal });
    }
    throw error;
  }
}

/** Hides `draft` at once. It is kept until retractDraft has made sure that it is not online. */
export function discardDraft({ id, refusal }) {
  // The user knows of the online version and discards only the changes to it.
  if (refusal?.vacancyId) removeDraft(id);
  else saveDraft({ id, isDiscarded: true });
}

/** Deletes the vacancy, if any, that the discarded `draft` published. */
export async function retractDraft(draft) {
  try {
    const vacancy = await revokePublishKey(draft.id);
    if (vacancy) await deletePosting(vacancy);
    removeDraft(draft.id);
  } catch (error) {
    if (isRefusal(error)) removeDraft(draft.id);
    throw error;
  }
}
