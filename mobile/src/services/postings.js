import { api, withIdempotencyKey } from "./api";

export function publishPosting(posting, idempotencyKey) {
  return api.post("/vacancies", posting, withIdempotencyKey(idempotencyKey));
}

/** Resolves with the vacancy that the key published, or with null if it now never will. */
export async function revokePublishKey(idempotencyKey) {
  const { vacancy } = await api.post("/postings/revoke-key", { idempotencyKey });
  return vacancy;
}

export function editPosting({ id, version }, changes) {
  return api.patch(`/vacancies/${id}`, { ...changes, version });
}

export function repeatPosting({ id, version }, dates, idempotencyKey) {
  return api.post(
    `/vacancies/${id}/repeat`,
    { dates, version },
    withIdempotencyKey(idempotencyKey),
  );
}

export function closePosting({ id }) {
  return api.patch(`/vacancies/${id}`, { status: "closed" });
}

export function deletePosting({ id }) {
  return api.delete(`/vacancies/${id}`);
}

export function invalidatePostingQueries(queryClient) {
  for (const resource of ["postings", "vacancies", "responses", "conversations", "badges"]) {
    queryClient.invalidateQueries({ queryKey: [resource] });
  }
}
