import { describeIssues } from "@aflos/rules/field-errors";
import { MAX_BODY_KILOBYTES } from "@aflos/rules/limits";
import { isConnectionError } from "../db/connection-errors.js";
import { getTranslate } from "../texts.js";
import { ApiError } from "./api-error.js";
import { getRequestLanguage } from "./language.js";

export function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parsers mark a client's mistake with a 4xx `status`.
  if (error.status === 413) {
    return new ApiError(413, "body_too_large", { params: { kilobytes: MAX_BODY_KILOBYTES } });
  }
  if (error.status === 404) return new ApiError(404, "not_found");
  if (error.status >= 400 && error.status < 500) return new ApiError(400, "malformed_request");
  if (isConnectionError(error)) {
    return new ApiError(503, "service_unavailable", { retryAfterSeconds: 1 });
  }
  return new ApiError(500, "internal_error");
}

export function rejectUnknownRoute() {
  throw new ApiError(404, "not_found");
}

export function createErrorHandler({ logger }) {
  return (error, request, response, next) => {
    const { status, code, params, issues, retryAfterSeconds } = toApiError(error);
    if (status >= 500) logger.error({ err: error }, "request failed");
    if (response.headersSent) return next(error);

    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));
    const t = getTranslate(getRequestLanguage(request));
    response.status(status).json({
      error: code,
      message: t(`errors.${code}`, params),
      fields: issues && describeIssues(issues, t),
    });
  };
}
