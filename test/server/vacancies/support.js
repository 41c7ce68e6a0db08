import { buildVacancyInput } from "../../support/fixtures.js";

export function requestPublish(client, overrides, idempotencyKey) {
  const headers = idempotencyKey && { "Idempotency-Key": idempotencyKey };
  return client.api.request("POST", "/vacancies", buildVacancyInput(overrides), headers);
}

export function countVacancies({ db }, client) {
  return db.execute("SELECT FROM vacancies WHERE client_id = $1", [client.id]);
}
