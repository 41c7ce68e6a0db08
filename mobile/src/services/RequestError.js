import { REQUEST_TIMEOUT_MS } from "@aflos/rules/limits";
import { withTimeout } from "@/utils/withTimeout";
import { translator } from "./translator";

/** A failed API call. `message` is a sentence for the user; `fields` has one per invalid field. */
export class RequestError extends Error {
  name = "RequestError";

  constructor({ code, status, fields, message = translator.t(`requestErrors.${code}`) }) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  /** No answer arrived, so the server may or may not have carried out the request. */
  get isConnectionFailure() {
    return this.code === "offline" || this.code === "timeout";
  }
}

/** Applies the request timeout to a `promise` that does not come from axios. */
export function withRequestTimeout(promise) {
  return withTimeout(promise, REQUEST_TIMEOUT_MS, () => new RequestError({ code: "timeout" }));
}

/** Builds the error for a response `body`. One that is not the API's came from a proxy or portal. */
export function createResponseError(body, status) {
  if (!body?.error || !body.message) return new RequestError({ code: "offline" });
  return new RequestError({ status, code: body.error, message: body.message, fields: body.fields });
}
